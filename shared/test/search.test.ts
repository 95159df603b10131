import fc from 'fast-check'
import { expect, test } from 'vitest'
import { matchReason, searchDeals } from '../src'
import { SEEDED } from './support/arbitraries'
import { fileOf } from './support/rows'

const FILES = [
  fileOf({ address: '12 Oak St', city: 'Bend' }, [
    { title: 'Call the lender' },
    { title: 'Call José about the roof', done: true },
  ]),
  fileOf({ address: '9 Cañón Rd.', city: 'San José', stage: 'closed' }),
  fileOf({
    address: '4 O’Brien Way',
    note: 'Seller: Ann\nAsk first thing on Monday for the title officer, Søren, on (541) 555-0142',
  }),
]

const found = (query: string) => searchDeals(FILES, query).map(({ file }) => file.deal.address)
const why = (query: string) => searchDeals(FILES, query).map(matchReason)

test.each([
  ['  OAK ', ['12 Oak St']],
  ['canon rd', ['9 Cañón Rd.']],
  ['12 Oak St., Bend', ['12 Oak St']],
  ["o'brien", ['4 O’Brien Way']],
  ['obrien', ['4 O’Brien Way']],
  ['soren', ['4 O’Brien Way']],
  ['555-0142', ['4 O’Brien Way']],
  ['roof bend', ['12 Oak St']],
  ['roof canon', []],
  ['(.*)', []],
  [' , ', []],
])('searching for %j', (query, addresses) => {
  expect(found(query)).toEqual(addresses)
})

test('deals found by their place come first, and the others say why they matched', () => {
  expect(found('jose')).toEqual(['9 Cañón Rd.', '12 Oak St'])
  expect(why('jose')).toEqual([null, { source: 'Task', text: 'Call José about the roof' }])
  expect(why('call roof')).toEqual([{ source: 'Task', text: 'Call José about the roof' }])
  expect(why('soren')).toEqual([
    { source: 'Note', text: '… for the title officer, Søren, on (541) 555-0142' },
  ])
})

test('any part of any text finds its deal, in any case and with or without accents', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abnzéÑüÅçßø7'), minLength: 1, maxLength: 8 })
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 4 }), fc.nat(), (words, cut) => {
      const text = words.join(' ')
      const part = text.slice(cut % text.length)
      const queries = [part, part.toUpperCase(), part.normalize('NFD').replace(/\p{M}/gu, '')]
      const files = [
        fileOf({ address: text }),
        fileOf({ city: text }),
        fileOf({ note: text }),
        fileOf({}, [{ title: text }]),
      ]
      for (const query of queries) expect(searchDeals(files, query)).toHaveLength(4)
    }),
    SEEDED,
  )
})
