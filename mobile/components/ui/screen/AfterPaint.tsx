import { type PropsWithChildren, startTransition, useEffect, useState } from 'react'

/** False until the component's first frame has been painted. */
export function usePainted(): boolean {
  const [painted, setPainted] = useState(false)
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)))
    return () => cancelAnimationFrame(frame)
  }, [])
  return painted
}

/** Mounts its children once what is above them has been painted, so a long page opens at once. */
export function AfterPaint({ children }: PropsWithChildren) {
  return usePainted() ? children : null
}
