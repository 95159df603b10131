import { addDays, type Deal, localDateOf, type Task } from '@agent-deal/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as dueChip from '@/features/tasks/DueChip'
import { records } from '@/stores'
import {
  act,
  createAccounts,
  fill,
  fireEvent,
  openApp,
  pickMoment,
  press,
  screen,
  serverAs,
  waitFor,
} from './support'

const today = localDateOf(Date.now())

async function dealWithTask() {
  const { agent } = await createAccounts()
  const server = serverAs(agent)
  const deal = await server.put<Deal>('deals', { address: '12 Oak St', stage: 'contract' })
  const task = await server.put<Task>('tasks', { dealId: deal.id, title: 'Keys', dueOn: today })
  async function expectStored(tasks: object[]) {
    act(() => records.endHolds())
    await waitFor(async () => expect((await server.pull()).tasks).toMatchObject(tasks))
  }
  const dealPath = `/deals/${deal.id}`
  return { agent, server, task, expectStored, dealPath, taskPath: `${dealPath}/tasks/${task.id}` }
}

test('Task edit sends only what was changed, whatever a sync brings meanwhile', async () => {
  const { agent, server, task, taskPath, expectStored } = await dealWithTask()
  await openApp(taskPath, agent)
  await fill('Title', 'Spare keys')
  await server.put('tasks', { note: 'From the office', done: true }, task.id)
  await act(() => records.sync())
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spare keys')

  await pickMoment('Due date', new Date(2031, 2, 10, 20, 30))
  await press('Save')
  await expectStored([
    { title: 'Spare keys', dueOn: '2031-03-10', note: 'From the office', done: true },
  ])
})

test('a task deleted elsewhere while it is being edited can be saved as a new one', async () => {
  const { agent, server, task, taskPath, expectStored } = await dealWithTask()
  await openApp(taskPath, agent)
  await fill('Note', 'Under the mat')
  await server.http.delete(`/tasks/${task.id}`)
  await act(() => records.sync())
  expect(await screen.findByText(/This task was deleted/)).toBeOnTheScreen()
  await press('Save')
  await expectStored([{ title: 'Keys', note: 'Under the mat' }])
})

test('quick add gives the title back when the phone cannot store it', async () => {
  const { agent, dealPath } = await dealWithTask()
  await openApp(dealPath, agent)
  await fill('New task', 'Call title')
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'))
  await act(async () => fireEvent(screen.getByLabelText('New task'), 'submitEditing'))
  await waitFor(() => expect(screen.getByLabelText('New task')).toHaveDisplayValue('Call title'))
  expect(screen.queryByRole('checkbox', { name: 'Call title' })).toBeNull()

  await press('Add task')
  expect(await screen.findByRole('checkbox', { name: 'Call title' })).toBeOnTheScreen()
})

test('a checklist is added, a tick redraws no other row, and a menu deletes', async () => {
  const { agent, dealPath } = await dealWithTask()
  await openApp(dealPath, agent)
  const drawn = jest.spyOn(dueChip, 'DueChip')
  await press('Add usual tasks')
  await press('Add 15 tasks')
  expect(drawn).toHaveBeenCalled()
  drawn.mockClear()
  await press('Keys', 'checkbox')
  expect(drawn).not.toHaveBeenCalled()
  expect(screen.getByText('Done (1)')).toBeOnTheScreen()
  drawn.mockRestore()

  await press('Move or delete Collect repair receipts')
  await press('Delete task')
  expect(screen.queryByRole('checkbox', { name: 'Collect repair receipts' })).toBeNull()
})

test('the Agenda moves a task and ticks it', async () => {
  const { agent, expectStored } = await dealWithTask()
  await openApp('/agenda', agent)
  expect(await screen.findByText('Today · 1')).toBeOnTheScreen()
  await press('Move Keys')
  await press(/^Tomorrow/)
  expect(await screen.findByText('Tomorrow · 1')).toBeOnTheScreen()
  await press('Keys', 'checkbox')
  expect(await screen.findByText('Nothing is due')).toBeOnTheScreen()
  await expectStored([{ dueOn: addDays(today, 1), done: true }])
})
