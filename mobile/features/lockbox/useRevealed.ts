import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

const REVEAL_MS = 30_000

/** Text that is forgotten after 30 seconds, or as soon as the app leaves the screen. */
export function useRevealed() {
  const [revealed, setRevealed] = useState<string | null>(null)

  useEffect(() => {
    if (revealed === null) return
    const mask = () => setRevealed(null)
    const timer = setTimeout(mask, REVEAL_MS)
    // `inactive` counts too: that is when iOS takes the app switcher's picture.
    const leaving = AppState.addEventListener('change', (state) => state !== 'active' && mask())
    return () => {
      clearTimeout(timer)
      leaving.remove()
    }
  }, [revealed])

  // The digits can arrive from the server after the app has left.
  const reveal = (text: string | null) =>
    setRevealed(AppState.currentState === 'background' ? null : text)
  return [revealed, reveal] as const
}
