import { screen, waitFor } from '@testing-library/react-native'
import { createAccounts, fill, openApp, press, serverAs } from './support'

test('an offer is added, countered and accepted, and then counts as pending earnings', async () => {
  const { agent } = await createAccounts()
  const server = serverAs(agent)
  const deal = await server.put('deals', { address: '12 Oak St' })
  await openApp(`/deals/${deal.id}`, agent)

  await press('+ Offer')
  await fill('Price', '$390,000')
  await press('Save')
  await press('Counter')
  await fill('Counter price', '400,000')
  await press('Save counter')
  await press('Accept at $400,000')
  expect(await screen.findByText('Accepted')).toBeOnTheScreen()
  await waitFor(async () =>
    expect((await server.pull()).deals).toMatchObject([{ contractPrice: 400_000 }]),
  )

  await screen.unmountAsync()
  await openApp('/earnings')
  expect(await screen.findByLabelText('Pending: $7,300')).toBeOnTheScreen()
})
