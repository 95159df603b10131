import { useIsFocused } from 'expo-router'
import { type PropsWithChildren, Suspense, use, useEffect, useState } from 'react'

const never = new Promise<never>(() => {})

function Hold({ paused, children }: PropsWithChildren<{ paused: boolean }>) {
  return paused ? use(never) : children
}

/** What `freezeOnBlur` does on phones, for the browser: a hidden screen keeps its state but rests. */
export function PauseWhenHidden({ children }: PropsWithChildren) {
  const focused = useIsFocused()
  const [wasFocused, setWasFocused] = useState(true)
  // One render late, so that the screen sees that it lost focus and can stop a camera, say.
  useEffect(() => {
    const timer = setTimeout(() => setWasFocused(focused))
    return () => clearTimeout(timer)
  }, [focused])
  return (
    <Suspense>
      <Hold paused={!focused && !wasFocused}>{children}</Hold>
    </Suspense>
  )
}
