import { expect, test } from 'vitest'
import { localDateTime, lockboxFields, lockboxMessage, NOT_A_CODE, validityAt } from '../src'

const window = { validFrom: '2027-03-10T09:00:00.000Z', validUntil: '2027-03-10T17:00:00.000Z' }

test.each([
  ['0042', '0042'],
  [' 12 34-56 ', '123456'],
  ['１２３４５６７８', '12345678'],
])('the code %j is read as %s', (typed, code) => {
  expect(lockboxFields.code.parse(typed)).toBe(code)
})

test.each(['', '123', '123456789', '12a4', '1.234', 1234])('the code %j is refused', (typed) => {
  expect(lockboxFields.code.safeParse(typed).error?.issues[0]?.message).toBe(NOT_A_CODE)
})

test.each([
  ['2027-03-10T08:59:59.999Z', 'upcoming'],
  [window.validFrom, 'valid'],
  [window.validUntil, 'valid'],
  ['2027-03-10T17:00:00.001Z', 'expired'],
])('at %s a code is %s', (now, validity) => {
  expect(validityAt(window, now)).toBe(validity)
})

test('a shared message has the address, code, note and window', () => {
  const row = { id: 'code', dealId: 'deal', lastSharedAt: null, updatedAt: window.validFrom }
  const code = { ...row, ...window, code: '0042', locationNote: 'Side gate' }
  const valid = `Valid from ${localDateTime(window.validFrom)} until ${localDateTime(window.validUntil)}`
  expect(lockboxMessage({ address: '12 Elm St', city: 'Austin' }, code)).toBe(
    `12 Elm St, Austin\nLockbox code: 0042\nLocation: Side gate\n${valid}`,
  )
  expect(lockboxMessage({ address: '12 Elm St', city: '' }, { ...code, locationNote: '' })).toBe(
    `12 Elm St\nLockbox code: 0042\n${valid}`,
  )
})
