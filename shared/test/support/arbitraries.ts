import fc from 'fast-check'
import { addDays, KEY_DATES, STAGES } from '../../src'
import { atMinute, fileOf } from './rows'

export const SEEDED = { seed: 2027, numRuns: 200 }

export const anyDate = fc.integer({ min: 0, max: 6000 }).map((days) => addDays('2022-01-01', days))

export const ruleWithin = (days: number) =>
  fc.record({
    anchor: fc.constantFrom(...KEY_DATES),
    days: fc.integer({ min: -days, max: days }),
    count: fc.constantFrom('calendar' as const, 'business' as const),
    roll: fc.boolean(),
  })

// Few dates, addresses and times, so that ties are common. The clocks change on March 14.
export const nearDate = fc.integer({ min: 0, max: 5 }).map((days) => addDays('2027-03-11', days))
const maybeDate = fc.option(nearDate, { freq: 2 })

const anyTask = fc
  .tuple(
    fc.oneof(fc.record({ dueOn: maybeDate }), fc.record({ dueRule: ruleWithin(3) })),
    fc.record({ id: fc.uuid(), done: fc.boolean(), createdAt: fc.nat(2).map(atMinute) }),
  )
  .map(([due, rest]) => ({ ...due, ...rest }))

export const anyFile = fc
  .tuple(
    fc.record({
      id: fc.uuid(),
      address: fc.constantFrom('12 Oak St', '12 oak st', '7 Elm Ct', '9 Élan Way'),
      stage: fc.constantFrom(...STAGES),
      acceptedOn: maybeDate,
      inspectionBy: maybeDate,
      financingBy: maybeDate,
      closingOn: maybeDate,
      inspectionMet: fc.boolean(),
      financingMet: fc.boolean(),
    }),
    fc.uniqueArray(anyTask, { maxLength: 8, selector: ({ id }) => id }),
  )
  .map(([deal, tasks]) => fileOf(deal, tasks))

export const anyFiles = fc.uniqueArray(anyFile, { maxLength: 10, selector: ({ id }) => id })

export const shuffled = <Item>(items: readonly Item[]) =>
  fc.shuffledSubarray([...items], { minLength: items.length })
