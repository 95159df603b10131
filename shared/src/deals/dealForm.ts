import * as z from 'zod'
import { type CalendarDate, CONTRACT_DATES, KEY_DATES, type KeyDates } from '../dates'
import { amountAsTyped } from '../money'
import { blankAs, dateField, LIMITS, wholeNumberField } from '../validation'
import { type Deal, DEAL_DEFAULTS, dealFields, type DealPatch, dealProblems } from './deal'
import { changedDealFields } from './dealChanges'
import { OPEN_STAGES, type Stage, STAGE_MOVES, STAGES } from './stages'

const formFields = z.object({
  ...dealFields,
  listPrice: blankAs(0, dealFields.listPrice),
  contractPrice: blankAs(null, dealFields.contractPrice),
  commissionRatePct: blankAs(DEAL_DEFAULTS.commissionRatePct, dealFields.commissionRatePct),
})

export type DealFormInput = z.input<typeof formFields>
export type DealFormValues = z.output<typeof formFields>

const CLOSED_IN_FUTURE = "The closed-on date can't be in the future."

/** `opened` is the deal being edited, or null for a new one. */
export function dealFormSchema(opened: Deal | null, today: CalendarDate) {
  return formFields.superRefine((values, ctx) => {
    // Mark closed asks for what a closed deal needs, and Back on market clears the contract.
    const stage = opened?.stage ?? values.stage
    const checked = isGoingBackOnMarket(stage, values.stage) ? withoutContract(values) : values
    const problems = dealProblems({ ...DEAL_DEFAULTS, ...checked, stage })
    if (values.closedOn !== opened?.closedOn && (values.closedOn ?? today) > today) {
      problems.push({ path: ['closedOn'], message: CLOSED_IN_FUTURE })
    }
    for (const problem of problems) ctx.addIssue({ code: 'custom', ...problem })
  })
}

/** Mark closed's two fields. */
export function closingFormSchema(today: CalendarDate) {
  return z
    .object({ contractPrice: formFields.shape.contractPrice, closedOn: dealFields.closedOn })
    .superRefine((values, ctx) => {
      const problems = dealProblems({ ...DEAL_DEFAULTS, ...values, stage: 'closed' })
      for (const problem of problems.filter(({ path }) => path[0] in values)) {
        ctx.addIssue({ code: 'custom', ...problem })
      }
      if ((values.closedOn ?? today) > today) {
        ctx.addIssue({ code: 'custom', path: ['closedOn'], message: CLOSED_IN_FUTURE })
      }
    })
}

export const daysAfterAcceptanceField = wholeNumberField(
  0,
  LIMITS.ruleDays,
  `Enter a whole number of days from 0 to ${LIMITS.ruleDays}.`,
)

export function dealFormInput(deal: DealFormValues): DealFormInput {
  const { listPrice, contractPrice, commissionRatePct: rate } = deal
  const fields = Object.keys(dealFields) as (keyof DealFormValues)[]
  return {
    ...(Object.fromEntries(fields.map((field) => [field, deal[field]])) as DealFormValues),
    listPrice: listPrice === 0 ? '' : amountAsTyped(listPrice),
    contractPrice: contractPrice === null ? '' : amountAsTyped(contractPrice),
    commissionRatePct: Number.isInteger(rate) ? rate.toFixed(1) : String(rate),
  }
}

/** The stages that the form offers: the deal's own, and where it can go from there. */
export function stageChoices(opened: Deal | null): Stage[] {
  if (!opened) return [...OPEN_STAGES]
  const { stage } = opened
  return STAGES.filter((each) => each === stage || STAGE_MOVES[stage].includes(each))
}

export function isGoingBackOnMarket(from: Stage, to: Stage): boolean {
  return to === 'listing' && from !== 'listing'
}

const CONTRACT_FIELDS = new Set<string>([
  ...CONTRACT_DATES,
  'contractPrice',
  'inspectionMet',
  'financingMet',
])

function withoutContract(values: Partial<DealFormValues>): Partial<DealFormValues> {
  return Object.fromEntries(Object.entries(values).filter(([field]) => !CONTRACT_FIELDS.has(field)))
}

export function newDealFields(values: DealFormValues): DealPatch {
  return { ...values, contractPrice: values.stage === 'listing' ? null : values.contractPrice }
}

/** What the agent changed, apart from the stage and from what that change of stage clears. */
export function editedDealFields(opened: Deal, values: DealFormValues): DealPatch {
  const kept = isGoingBackOnMarket(opened.stage, values.stage) ? withoutContract(values) : values
  const { stage, ...fields } = kept
  if (stage === 'listing') delete fields.contractPrice
  return changedDealFields(opened, fields)
}

/** A form's key dates, where one that is half typed or out of range counts as not set. */
export function readableDates(typed: KeyDates): KeyDates {
  const read = KEY_DATES.map((field) => [field, dateField.safeParse(typed[field]).data ?? null])
  return Object.fromEntries(read) as KeyDates
}
