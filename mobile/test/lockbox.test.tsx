import { act, screen } from '@testing-library/react-native'
import { Share } from 'react-native'
import { createAccounts, fill, openApp, press, serverAs, setAppState } from './support'

test('a code is masked in the background, and is shared through the system sheet', async () => {
  const { agent } = await createAccounts()
  const deal = await serverAs(agent).put('deals', { address: '12 Oak St' })
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
  await openApp(`/deals/${deal.id}`, agent)

  await press('+ Code')
  await fill('Code', '0042')
  await press('Save')
  await press('Reveal code')
  expect(await screen.findByText('0042')).toBeOnTheScreen()
  await act(async () => setAppState('background'))
  expect(screen.queryByText('0042')).toBeNull()
  await act(async () => setAppState('active'))

  await press('Share code')
  expect(await screen.findByText(/^Last shared/)).toBeOnTheScreen()
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^12 Oak St\nLockbox code: 0042\nValid from /),
  })
})
