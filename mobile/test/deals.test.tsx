import { addDays, type Deal, fullDate, localDateOf } from '@agent-deal/shared'
import { RefreshControl, Share } from 'react-native'
import { records } from '@/stores'
import {
  act,
  createAccounts,
  fill,
  goOffline,
  goOnline,
  openApp,
  pickMoment,
  press,
  screen,
  serverAs,
  waitFor,
} from './support'

const inDays = (days: number) => addDays(localDateOf(Date.now()), days)
const findRow = (name: string | RegExp) => screen.findByRole('button', { name })

async function agentWith(fields: object) {
  const { agent } = await createAccounts()
  const server = serverAs(agent)
  const deal = await server.put<Deal>('deals', { address: '12 Oak St', ...fields })
  const expectStored = (expected: Partial<Deal>) =>
    waitFor(async () => expect((await server.pull()).deals).toMatchObject([expected]))
  return { agent, server, deal, expectStored }
}

test('a deal added offline keeps the date picked in the evening, and syncs later', async () => {
  const { agent } = await createAccounts()
  await openApp('/', agent)
  await screen.findByText('No deals yet. Add your first listing.')
  await goOffline()
  await press('Add deal')
  await fill('Address', '12 Oak St')
  await fill('List price', '$410,000')
  await pickMoment('Listing date', new Date(2027, 2, 10, 20, 30))
  await press('Save')
  await screen.findByRole('heading', { name: '12 Oak St' })
  await press('Back')
  expect(await findRow('12 Oak St, $410,000')).toBeVisible()
  await goOnline()
  await waitFor(async () =>
    expect((await serverAs(agent).pull()).deals).toMatchObject([{ listedOn: '2027-03-10' }]),
  )
})

test('pulling the list down brings in an overdue task, and search finds it', async () => {
  const { agent, server, deal } = await agentWith({})
  await openApp('/', agent)
  await findRow('12 Oak St')
  await server.put('tasks', { dealId: deal.id, title: 'Call José', dueOn: inDays(-2) })
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())
  await findRow(`12 Oak St, Call José, ${fullDate(inDays(-2))}, 2 days overdue`)
  expect(screen.getByRole('tab', { name: 'Listings, 1, has overdue items' })).toBeVisible()
  await fill('Search deals', 'jose')
  expect(await screen.findByText('Task: Call José')).toBeVisible()
})

test('the timeline ticks a deadline, shares the dates and marks the deal closed', async () => {
  const dates = { inspectionBy: inDays(-1), closingOn: inDays(0) }
  const { agent, deal, expectStored } = await agentWith({ stage: 'contract', ...dates })
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
  await openApp(`/deals/${deal.id}`, agent)
  await press('Inspection deadline', 'checkbox')
  await press('Share dates')
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`Closing date: ${fullDate(dates.closingOn)}`),
  })
  await press('Closing date', 'checkbox')
  await fill('Contract price', '400,000')
  await press('Mark closed')
  await expectStored({
    stage: 'closed',
    closedOn: inDays(0),
    contractPrice: 400_000,
    inspectionMet: true,
  })
})

test('a deal is withdrawn from the menu and put back on the market', async () => {
  const { agent, deal, expectStored } = await agentWith({ stage: 'contract', contractPrice: 5 })
  await openApp(`/deals/${deal.id}`, agent)
  for (const [action, expected] of [
    ['Withdraw', { stage: 'withdrawn', contractPrice: 5 }],
    ['Back on market', { stage: 'listing', contractPrice: null }],
  ] as const) {
    await press('Deal menu')
    await press(action)
    await press(action)
    await expectStored(expected)
  }
})

test('a stage picked in the form does not undo a move made elsewhere meanwhile', async () => {
  const { agent, server, deal, expectStored } = await agentWith({ stage: 'contract' })
  await openApp(`/deals/${deal.id}/edit`, agent)
  await fill('City', 'Bend')
  await press('Closing', 'radio')
  await server.put('deals', { stage: 'closed', closedOn: inDays(0), contractPrice: 5 }, deal.id)
  await act(records.sync)
  await press('Save')
  await screen.findByText(/^This deal was moved to Closed on another device/)
  await press('Save')
  await expectStored({ stage: 'closed', contractPrice: 5, city: 'Bend' })
})
