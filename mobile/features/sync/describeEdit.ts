import {
  amountAsTyped,
  describeRule,
  type DueRule,
  fullDate,
  KEY_DATE_LABELS,
  KEY_DATES,
  KIND_NOUNS,
  localDateTime,
} from '@agent-deal/shared'
import type { QueuedEdit } from '@/stores'

type Show = (value: never) => string

const text = (value: string) => value
const money = (amount: number) => `$${amountAsTyped(amount)}`
const yesOrNo = (value: boolean) => (value ? 'yes' : 'no')
const words = (value: string | string[]) => [value].flat().join(', ').replaceAll('_', ' ')

/** What an agent can enter. Ids and stamps are left out. */
const FIELDS: Record<string, [label: string, show: Show]> = {
  address: ['Address', text],
  city: ['City', text],
  title: ['Title', text],
  buyerLabel: ['Buyer', text],
  stage: ['Stage', text],
  status: ['Status', text],
  price: ['Price', money],
  listPrice: ['List price', money],
  contractPrice: ['Contract price', money],
  concessions: ['Concessions', money],
  earnestMoney: ['Earnest money', money],
  commissionRatePct: ['Commission', (percent: number) => `${percent}%`],
  financing: ['Financing', text],
  contingencies: ['Contingencies', words],
  ...Object.fromEntries(KEY_DATES.map((key) => [key, [KEY_DATE_LABELS[key], fullDate]])),
  closedOn: ['Closed on', fullDate],
  proposedCloseOn: ['Proposed close', fullDate],
  closeOn: ['Close date', fullDate],
  expiresAt: ['Expires', localDateTime],
  dueOn: ['Due date', fullDate],
  dueRule: ['Due', (rule: DueRule) => describeRule(rule)],
  done: ['Done', yesOrNo],
  inspectionMet: ['Inspection deadline met', yesOrNo],
  financingMet: ['Financing deadline met', yesOrNo],
  note: ['Note', text],
}

const isBlank = (value: unknown) =>
  value === null || value === '' || (Array.isArray(value) && value.length === 0)

/** An edit in the agent's words: which change it was, and a line for each thing entered. */
export function describeEdit(edit: QueuedEdit): { title: string; typed: string[] } {
  const { body = {}, creates, kind, subject, address } = edit
  const noun = KIND_NOUNS[kind]
  const verb = edit.method === 'DELETE' ? 'Delete' : creates ? 'New' : 'Change to'
  const name = subject === noun ? '' : ` “${subject}”`
  const place = kind === 'deals' || !address ? '' : ` on ${address}`

  const typed = Object.entries(FIELDS).flatMap(([field, [label, show]]) => {
    const value = body[field]
    if (value === undefined) return []
    if (!isBlank(value)) return `${label}: ${show(value as never)}`
    // A date and a rule replace each other, so the rule's clearing is not worth a line.
    const implied = field === 'dueRule' || (field === 'dueOn' && body.dueRule)
    return creates || implied ? [] : `${label}: cleared`
  })
  return { title: `${verb} ${noun}${name}${place}`, typed }
}
