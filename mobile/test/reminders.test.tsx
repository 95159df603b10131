import { addDays, localDateOf } from '@agent-deal/shared'
import type { NotificationRequestInput } from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import { records, session } from '@/stores'
import {
  act,
  createAccounts,
  openApp,
  pickMoment,
  press,
  restartApp,
  screen,
  serverAs,
  waitFor,
} from './support'

const newPhone = () => ({
  status: 'granted',
  calls: [] as string[],
  scheduled: new Map<string | undefined, NotificationRequestInput>(),
  lastTap: null as object | null,
  onTap: () => {},
})
let mockPhone = newPhone()
beforeEach(() => void (mockPhone = newPhone()))

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ status: mockPhone.status }),
  setNotificationChannelAsync: async () => void mockPhone.calls.push('channel'),
  async requestPermissionsAsync() {
    mockPhone.calls.push('permission')
    return { status: mockPhone.status }
  },
  async scheduleNotificationAsync(request: NotificationRequestInput) {
    mockPhone.calls.push('schedule')
    mockPhone.scheduled.set(request.identifier, request)
  },
  getAllScheduledNotificationsAsync: async () => [...mockPhone.scheduled.values()],
  cancelScheduledNotificationAsync: async (id: string) => void mockPhone.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.clear(),
  dismissAllNotificationsAsync: async () => void mockPhone.calls.push('dismiss'),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => void (mockPhone.lastTap = null),
  addNotificationResponseReceivedListener(listener: () => void) {
    mockPhone.onTap = listener
    return { remove() {} }
  },
}))

const closingOn = addDays(localDateOf(Date.now()), 5)
const reminderOn = (date: string) => mockPhone.scheduled.get(`reminder-${date}`)
const scheduledCount = (count: number) =>
  waitFor(() => expect(mockPhone.scheduled.size).toBe(count))

async function switchOn() {
  const accounts = await createAccounts()
  const server = serverAs(accounts.agent)
  const deal = await server.put('deals', { address: '12 Oak St', stage: 'contract', closingOn })
  await openApp('/settings', accounts.agent)
  await screen.findByText('Morning reminder')
  expect(mockPhone.calls).toEqual([])
  await press(/Morning reminder/, 'switch')
  return { ...accounts, server, deal }
}

test('reminders come at the chosen time, and a change touches only its own mornings', async () => {
  const { server, deal } = await switchOn()
  await scheduledCount(60)
  const asked = Platform.OS === 'android' ? ['channel', 'permission'] : ['permission']
  expect(mockPhone.calls.slice(0, asked.length)).toEqual(asked)

  await pickMoment('Remind me at', new Date(2027, 0, 1, 6, 45))
  await waitFor(() =>
    expect(reminderOn(closingOn)).toMatchObject({
      content: { title: '1 due today', body: 'Closing today: 12 Oak St' },
      trigger: { date: new Date(`${closingOn}T06:45`).getTime(), channelId: 'reminders' },
    }),
  )

  mockPhone.calls = []
  await server.put('deals', { address: '14 Oak St' }, deal.id)
  await act(() => records.sync())
  await waitFor(() => expect(reminderOn(closingOn)?.content.body).toContain('14 Oak St'))
  expect(mockPhone.calls).toEqual(['schedule', 'schedule'])
})

test("a forced sign-out ends them, and the setting stays that agent's own", async () => {
  const { agent, admin } = await switchOn()
  await scheduledCount(60)
  const setStatus = (status: string) => serverAs(admin).http.patch(`/team/${agent.id}`, { status })
  await setStatus('disabled')
  await act(() => records.sync())
  await scheduledCount(0)
  expect(mockPhone.calls).toContain('dismiss')

  const other = await createAccounts()
  await act(() => session.signIn(other.agent))
  await restartApp('/settings')
  expect(await screen.findByRole('switch', { name: /Morning reminder/ })).not.toBeChecked()

  await setStatus('active')
  await act(() => session.signIn(agent))
  await scheduledCount(60)
})

test('a tap opens the Agenda, from a cold start and from a deal', async () => {
  await switchOn()
  await scheduledCount(60)
  mockPhone.lastTap = {}
  await restartApp('/')
  expect(await screen.findByText('Next 7 days · 1')).toBeOnTheScreen()
  expect(mockPhone.lastTap).toBeNull()

  await press(/^Closing, /)
  await screen.findByLabelText('New task')
  act(() => mockPhone.onTap())
  await waitFor(() => expect(screen.queryByLabelText('New task')).toBeNull())
  expect(await screen.findByText('Next 7 days · 1')).toBeOnTheScreen()
})

test('refused permission leaves them off, and leads to the system settings', async () => {
  mockPhone.status = 'denied'
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await switchOn()
  await press('Open settings')
  expect(openSettings).toHaveBeenCalled()
  expect(screen.getByRole('switch', { name: /Morning reminder/ })).not.toBeChecked()
  expect(mockPhone.scheduled.size).toBe(0)
})
