import { Platform, Share } from 'react-native'
import { newId, session } from '@/stores'
import {
  createAccounts,
  device,
  fill,
  goOffline,
  goOnline,
  openApp,
  pickMoment,
  press,
  screen,
  serverAs,
} from './support'

test('an admin invites an agent, shares the link, and resends a new one', async () => {
  const { admin } = await createAccounts()
  const email = `${newId()}@example.com`
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
  await openApp('/team', admin)
  await press('Invite an agent')
  await fill('Email', email)
  await fill("Agent's split", '101')
  await press('Send invite')
  expect(await screen.findByText('The split must be from 0 to 100%.')).toBeOnTheScreen()

  await fill("Agent's split", '82.5')
  await press('Send invite')
  await press('Share link')
  await press('Done')
  expect(await screen.findByText('82.5% split · $0 per deal')).toBeOnTheScreen()

  await press(new RegExp(email))
  await press(/Resend invite/)
  await press('Share link')
  const links = share.mock.calls.map(([{ message }]) => message)
  expect(links).toEqual(Array(2).fill(expect.stringContaining('/set-password?token=')))
  expect(links[0]).not.toBe(links[1])
})

test('an email that has an account is refused beside its field, and nothing typed is lost', async () => {
  const { admin, agent } = await createAccounts()
  await openApp('/team', admin)
  await press('Invite an agent')
  await fill('Email', agent.email)
  await fill("Agent's split", '70')
  await press('Send invite')
  expect(await screen.findByText('That email already has an account.')).toBeOnTheScreen()
  expect(screen.getByLabelText("Agent's split")).toHaveDisplayValue('70')
})

test('new terms apply from the chosen date, and wait in the form while offline', async () => {
  const { admin, agent } = await createAccounts()
  await openApp('/team', admin)
  await press(/Avery Agent/)
  expect(screen.queryByText('Resend invite')).toBeNull()
  await press('Edit split and fee')
  await fill('Per-deal fee', '$1,250.50')
  await pickMoment('Applies from', new Date(2024, 5, 1, 20, 30))

  await goOffline()
  await press('Save')
  expect(await screen.findByText(/There is no connection/)).toBeOnTheScreen()
  await goOnline()
  await press('Save')
  expect(await screen.findByText(/70% split · \$1,250\.50 per deal/)).toBeOnTheScreen()
  expect((await serverAs(agent).pull()).user.termsHistory).toEqual([
    { effectiveOn: null, splitPct: 70, perDealFee: 500 },
    { effectiveOn: '2024-06-01', splitPct: 70, perDealFee: 1250.5 },
  ])
})

test("one admin's team is not shown to the next, even when theirs can't be fetched", async () => {
  const [first, second] = [await createAccounts(), await createAccounts()]
  await openApp('/team', first.admin)
  await screen.findByText(new RegExp(first.agent.email))
  await press(/^Settings/, Platform.OS === 'ios' ? 'button' : 'tab')
  await press('Sign out')

  await fill('Email', second.admin.email)
  await fill('Password', second.admin.password)
  const unsubscribe = session.store.subscribe(({ user }) => void (device.online = !user))
  await press('Sign in')
  expect(await screen.findByText("The team didn't load")).toBeOnTheScreen()
  expect(screen.queryByText(new RegExp(first.agent.email))).toBeNull()

  unsubscribe()
  await goOnline()
  await press('Try again')
  expect(await screen.findByText(new RegExp(second.agent.email))).toBeOnTheScreen()
})
