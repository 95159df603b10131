import { type PropsWithChildren, startTransition, useEffect, useState } from 'react'

/** Mounts its children once what is above them has been painted, so a long page opens at once. */
export function AfterPaint({ children }: PropsWithChildren) {
  const [painted, setPainted] = useState(false)
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)))
    return () => cancelAnimationFrame(frame)
  }, [])
  return painted ? children : null
}
