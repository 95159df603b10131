import * as z from 'zod'
import { type CalendarDate, KEY_DATES, type KeyDate, type KeyDates } from '../dates'
import { amountAsTyped } from '../money'
import { blankAs, dateField, LIMITS, wholeNumberField } from '../validation'
import { type Deal, DEAL_DEFAULTS, dealFields, type DealPatch, dealProblems } from './deal'
import { changedDealFields } from './dealChanges'
import { OPEN_STAGES, type Stage, STAGE_MOVES, STAGES } from './stages'

const optionalDate = blankAs(null, dateField)

const formFields = z.object({
  ...dealFields,
  listedOn: optionalDate,
  acceptedOn: optionalDate,
  inspectionBy: optionalDate,
  financingBy: optionalDate,
  closingOn: optionalDate,
  closedOn: optionalDate,
  listPrice: blankAs(0, dealFields.listPrice),
  contractPrice: blankAs(null, dealFields.contractPrice),
  commissionRatePct: blankAs(DEAL_DEFAULTS.commissionRatePct, dealFields.commissionRatePct),
})

export type DealFormInput = z.input<typeof formFields>
export type DealFormValues = z.output<typeof formFields>

const BLANK_CONTRACT = {
  contractPrice: '',
  acceptedOn: '',
  inspectionBy: '',
  financingBy: '',
  closingOn: '',
  inspectionMet: false,
  financingMet: false,
}

const CLOSED_IN_FUTURE = "The closed-on date can't be in the future."

/** `opened` is the deal being edited, or null for a new one. */
export function dealFormSchema(opened: Deal | null, today: CalendarDate) {
  const stageOf = ({ stage }: { stage: Stage }) => opened?.stage ?? stage

  // A mistake left in a field that the chosen stage hides must not block the save unseen.
  function blankHidden(typed: DealFormInput): DealFormInput {
    if (isGoingBackOnMarket(stageOf(typed), typed.stage)) return { ...typed, ...BLANK_CONTRACT }
    return typed.stage === 'listing' ? { ...typed, contractPrice: '' } : typed
  }

  const checked = formFields.superRefine((values, ctx) => {
    // Judged in the stage it has now, since Mark closed asks for what a closed deal needs.
    const problems = dealProblems({ ...values, stage: stageOf(values) })
    if (values.closedOn !== opened?.closedOn && (values.closedOn ?? today) > today) {
      problems.push({ path: ['closedOn'], message: CLOSED_IN_FUTURE })
    }
    for (const problem of problems) ctx.addIssue({ code: 'custom', ...problem })
  })
  return z.custom<DealFormInput>().transform(blankHidden).pipe(checked)
}

/** Mark closed's two fields. */
export function closingFormSchema(today: CalendarDate) {
  return formFields.pick({ contractPrice: true, closedOn: true }).superRefine((values, ctx) => {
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
    ...(Object.fromEntries(fields.map((field) => [field, deal[field] ?? ''])) as DealFormInput),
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

/** What the agent changed, apart from the stage and from what that change of stage clears. */
export function editedDealFields(opened: Deal, { stage, ...values }: DealFormValues): DealPatch {
  const clearing = isGoingBackOnMarket(opened.stage, stage)
  const isHidden = (field: string) =>
    clearing ? field in BLANK_CONTRACT : stage === 'listing' && field === 'contractPrice'
  const shown = Object.entries(values).filter(([field]) => !isHidden(field))
  return changedDealFields(opened, Object.fromEntries(shown))
}

/** A form's key dates, where one that is half typed or out of range counts as not set. */
export function readableDates(typed: Record<KeyDate, string>): KeyDates {
  const read = KEY_DATES.map((field) => [field, dateField.safeParse(typed[field]).data ?? null])
  return Object.fromEntries(read) as KeyDates
}
