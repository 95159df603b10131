import { DISABLED_MESSAGE, type InviteReply } from '@agent-deal/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { newId, records } from '@/stores'
import {
  type Account,
  act,
  createAccounts,
  device,
  fill,
  goOffline,
  goOnline,
  openApp,
  press,
  restartApp,
  screen,
  serverAs,
  setAppState,
  waitFor,
} from './support'

const findScreen = (name: string) => screen.findByRole('heading', { name })

async function signIn({ email, password }: Pick<Account, 'email' | 'password'>) {
  await fill('Email', email)
  await fill('Password', password)
  await press('Sign in')
}

const addDeal = (address: string, id = newId()) =>
  act(() =>
    records.save([{ method: 'PUT', kind: 'deals', rowId: id, dealId: id, fields: { address } }]),
  )

test('an agent signs in to Deals, and is still signed in after a restart with no signal', async () => {
  const { agent } = await createAccounts()
  await openApp()
  await signIn({ ...agent, email: ` ${agent.email.toUpperCase()} ` })
  await findScreen('Deals')
  expect(screen.queryByText('Team')).toBeNull()
  expect(device.keychain.size).toBe(1)

  await goOffline()
  await restartApp()
  await findScreen('Deals')
  expect(await screen.findByText('Offline – changes will sync')).toBeOnTheScreen()
  await goOnline()
  await waitFor(() => expect(screen.queryByText('Offline – changes will sync')).toBeNull())
})

test('an admin gets Team and Settings only', async () => {
  const { admin } = await createAccounts()
  await openApp('/agenda')
  await signIn(admin)
  await findScreen('Team')
  expect(screen.getByText('Settings')).toBeOnTheScreen()
  expect(screen.queryByText('Deals')).toBeNull()
})

test('sign-in says what is wrong and keeps what was typed', async () => {
  const { agent } = await createAccounts()
  await openApp()
  await press('Sign in')
  expect(await screen.findByText('Enter your password.')).toBeOnTheScreen()

  await signIn({ ...agent, password: 'not the password' })
  expect(await screen.findByText(/email or password/i)).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(agent.email)

  await goOffline()
  expect(screen.getByText('Connect to sign in.')).toBeOnTheScreen()
})

test('an invite link sets a name and a password, even while someone else is signed in', async () => {
  const { admin } = await createAccounts()
  const invite = { email: `${newId()}@example.com`, splitPct: 80, perDealFee: 0 }
  const { data } = await serverAs(admin).http.post<InviteReply>('/team/invite', invite)
  await openApp(data.inviteUrl.slice(data.inviteUrl.indexOf('/set-password')), admin)

  await fill('Your name', 'Noor Haddad')
  expect(screen.getByText(/This signs out admin-/)).toBeOnTheScreen()
  await fill('New password', 'too short')
  await fill('Repeat password', 'different')
  await press('Set password')
  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen()
  expect(screen.getByText("The passwords don't match.")).toBeOnTheScreen()

  await fill('New password', 'long enough now')
  await fill('Repeat password', 'long enough now')
  await press('Set password')
  await findScreen('Deals')
})

test('a disabled agent is signed out on returning to the app', async () => {
  const { admin, agent } = await createAccounts()
  await openApp('/', agent)
  await serverAs(admin).http.patch(`/team/${agent.id}`, { status: 'disabled' })
  act(() => setAppState('active'))
  expect(await screen.findByText(DISABLED_MESSAGE)).toBeOnTheScreen()
  await waitFor(() => expect(device.keychain.size).toBe(0))
})

test('signing out with unsent work warns first, then clears the phone', async () => {
  const { agent } = await createAccounts()
  await openApp('/settings', agent)
  expect(await screen.findByLabelText('Your split: 70%')).toBeOnTheScreen()
  await goOffline()
  await addDeal('12 Oak St')
  expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen()

  await press('Sign out')
  await press('Stay signed in')
  await press('Sign out')
  await press('Sign out anyway')
  await findScreen('Sign in')
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]))
  await waitFor(() => expect(device.keychain.size).toBe(0))
})

test('a refused edit shows which change it was, why, and what was typed', async () => {
  const { agent } = await createAccounts()
  const server = serverAs(agent)
  const { id: dealId } = await server.put('deals', { address: '12 Oak St' })
  await openApp('/settings', agent)
  await goOffline()
  const fields = { dealId, title: 'Order survey', dueOn: '2027-03-10', note: 'Ask for Lee' }
  await act(() => records.save([{ method: 'PUT', kind: 'tasks', rowId: newId(), dealId, fields }]))
  await server.http.delete(`/deals/${dealId}`)
  await goOnline()

  await press('Review')
  expect(screen.getByText('New task “Order survey” on 12 Oak St')).toBeOnTheScreen()
  expect(screen.getByText(/was deleted/)).toBeOnTheScreen()
  expect(screen.getByText(/Due date: March 10, 2027\s+Note: Ask for Lee/)).toBeOnTheScreen()
  await press('Dismiss')
  await waitFor(() => expect(screen.queryByText("1 change couldn't be saved")).toBeNull())
})

test('storage that cannot be read is said so, and can be tried again', async () => {
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('disk'))
  await openApp()
  expect(await screen.findByText(/storage couldn't be read/)).toBeOnTheScreen()
  await press('Try again')
  await findScreen('Sign in')
})
