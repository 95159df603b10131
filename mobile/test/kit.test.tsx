import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, renderHook } from '@testing-library/react-native'
import { AccessibilityInfo, Modal, Platform } from 'react-native'
import { GestureDetector, State } from 'react-native-gesture-handler'
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils'
import { AppFrame, confirm, MomentInput, showMenu, showToast, SwipeToDelete } from '@/components/ui'
import { useNow, useToday } from '@/hooks'
import { act, pickMoment, press, screen, setAppState } from './support'

// The tests run in Los Angeles, where 20:30 is already tomorrow in UTC.
const MARCH_9_EVENING = new Date('2027-03-09T20:30:00-08:00')

describe("the phone's pickers", () => {
  function renderInput(mode: 'date' | 'time' | 'datetime', value: string) {
    const onChange = jest.fn()
    render(<MomentInput mode={mode} label="When" value={value} onChange={onChange} />)
    return onChange
  }

  test('picking March 10 at 20:30 in Los Angeles stores March 10', async () => {
    jest.useFakeTimers({ now: MARCH_9_EVENING })
    const onChange = renderInput('date', '')
    await pickMoment('When', new Date('2027-03-10T20:30:00-08:00'))
    expect(onChange.mock.calls).toEqual([['2027-03-10']])
  })

  test('a stored date shows as that day, and can be cleared', async () => {
    const onChange = renderInput('date', '2027-03-10')
    expect(screen.getByText('Wed, Mar 10, 2027')).toBeOnTheScreen()
    await press('Clear When')
    expect(onChange.mock.calls).toEqual([['']])
  })

  test('a date and time is stored as an instant, across a clock change', async () => {
    const onChange = renderInput('datetime', MARCH_9_EVENING.toISOString())
    await pickMoment('When', new Date('2027-03-15T17:00:00-07:00'))
    expect(onChange.mock.calls).toEqual([['2027-03-16T00:00:00.000Z']])
  })

  test('a time is stored as on the clock', async () => {
    const onChange = renderInput('time', '08:00')
    await pickMoment('When', new Date('2027-03-10T06:45:00-08:00'))
    expect(onChange.mock.calls).toEqual([['06:45']])
  })

  test('backing out of the picker changes nothing', async () => {
    const open = jest.spyOn(DateTimePickerAndroid, 'open')
    open.mockImplementation((dialog) => dialog.onDismiss?.())
    const onChange = renderInput('date', '')
    await press('When')
    if (Platform.OS === 'ios') await press('Close')
    expect(onChange).not.toHaveBeenCalled()
    open.mockRestore()
  })
})

describe('toasts', () => {
  beforeEach(() => {
    jest.useFakeTimers()
    render(<AppFrame />)
  })

  test('one ends once: when replaced or when its time is up', () => {
    const [first, second] = [jest.fn(), jest.fn()]
    let dismissFirst = () => {}
    act(() => void (dismissFirst = showToast({ message: 'First', onEnd: first })))
    act(() => void showToast({ message: 'Second', durationMs: 5000, onEnd: second }))
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Second')

    act(dismissFirst)
    act(() => jest.advanceTimersByTime(4999))
    expect(screen.getByText('Second')).toBeOnTheScreen()
    act(() => jest.advanceTimersByTime(1))
    expect(screen.queryByText('Second')).toBeNull()
    expect([first.mock.calls.length, second.mock.calls.length]).toEqual([1, 1])
  })

  test('pressing its action does not count as its end', async () => {
    const [onPress, onEnd] = [jest.fn(), jest.fn()]
    act(() => void showToast({ message: 'Deleted', action: { label: 'Undo', onPress }, onEnd }))
    await press('Undo')
    act(() => jest.advanceTimersByTime(10_000))
    expect(onPress).toHaveBeenCalledTimes(1)
    expect(onEnd).not.toHaveBeenCalled()
  })
})

test("a menu leads to a question, which Android's back button or Close answers with no", async () => {
  render(<AppFrame />)
  const answers: boolean[] = []
  const onPress = async () => answers.push(await confirm({ title: 'Sure?', confirmLabel: 'Yes' }))
  const ask = async () => {
    act(() => showMenu({ title: '12 Oak St', actions: [{ label: 'Delete', onPress }] }))
    await press('Delete')
  }

  await ask()
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1)
  await press('Yes')
  await ask()
  if (Platform.OS === 'ios') await press('Close')
  else await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose())
  expect(answers).toEqual([true, false])
})

test('today changes at local midnight and on returning to the app, and now keeps up', () => {
  jest.useFakeTimers({ now: new Date('2027-03-09T23:59:58-08:00') })
  const { result } = renderHook(() => ({ today: useToday(), now: useNow() }))
  expect(result.current.today).toBe('2027-03-09')
  act(() => jest.advanceTimersByTime(2000))
  expect(result.current).toEqual({ today: '2027-03-10', now: '2027-03-10T08:00:00.000Z' })

  jest.setSystemTime(new Date('2027-03-12T07:00:00-08:00'))
  act(() => setAppState('active'))
  expect(result.current.today).toBe('2027-03-12')
})

test('only a long swipe to the left deletes', () => {
  const onDelete = jest.fn()
  render(
    <AppFrame>
      <SwipeToDelete onDelete={onDelete} />
    </AppFrame>,
  )
  const swipe = (translationX: number, end: State) =>
    act(() =>
      fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX },
        { state: end, translationX },
      ]),
    )

  swipe(-40, State.END)
  swipe(200, State.END)
  swipe(-200, State.CANCELLED)
  expect(onDelete).not.toHaveBeenCalled()
  swipe(-200, State.END)
  expect(onDelete).toHaveBeenCalledTimes(1)
})
