import { useIsFocused } from 'expo-router'
import {
  type PropsWithChildren,
  Suspense,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react'

const never = new Promise<never>(() => {})

function Hold({ paused, children }: PropsWithChildren<{ paused: boolean }>) {
  return paused ? use(never) : children
}

/**
 * A list reads its position once more just after it stops scrolling. If it is hidden by then it
 * reads 0 and draws the wrong rows, so it is told to look again when it is shown.
 */
function useScrollReminder(focused: boolean) {
  const lastScrolled = useRef<EventTarget>(null)
  useEffect(() => {
    if (!focused) return
    lastScrolled.current?.dispatchEvent(new Event('scroll'))
    const note = ({ target }: Event) => (lastScrolled.current = target)
    document.addEventListener('scroll', note, { capture: true })
    return () => document.removeEventListener('scroll', note, { capture: true })
  }, [focused])
}

/** What `freezeOnBlur` does on phones, for the browser: a hidden screen keeps its state but rests. */
export function PauseWhenHidden({ children }: PropsWithChildren) {
  const focused = useIsFocused()
  const [wasFocused, setWasFocused] = useState(true)
  // One render late, so that the screen sees that it lost focus and can stop a camera, say.
  // eslint-disable-next-line react-hooks/set-state-in-effect -- both renders must precede the paint
  useLayoutEffect(() => setWasFocused(focused), [focused])
  useScrollReminder(focused)
  return (
    <Suspense>
      <Hold paused={!focused && !wasFocused}>{children}</Hold>
    </Suspense>
  )
}
