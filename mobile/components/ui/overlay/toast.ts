import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'

export interface Toast {
  message: string
  durationMs?: number
  action?: { label: string; onPress: () => void }
  /** Called once when the toast times out, is replaced or is dismissed, but not after its action. */
  onEnd?: () => void
}

const DEFAULT_DURATION_MS = 4000

export const useToast = create<{ toast?: Toast }>(() => ({}))

let timer: ReturnType<typeof setTimeout> | undefined

function takeToast(): Toast | undefined {
  const { toast } = useToast.getState()
  clearTimeout(timer)
  useToast.setState({ toast: undefined })
  return toast
}

export function dismissToast(): void {
  takeToast()?.onEnd?.()
}

export function pressToastAction(): void {
  takeToast()?.action?.onPress()
}

/** Shows one toast at a time, across screens. Returns a function that dismisses this one. */
export function showToast(options: Toast): () => void {
  dismissToast()
  const toast = { ...options }
  const dismiss = () => {
    if (useToast.getState().toast === toast) dismissToast()
  }
  useToast.setState({ toast })
  timer = setTimeout(dismiss, toast.durationMs ?? DEFAULT_DURATION_MS)
  AccessibilityInfo.announceForAccessibility(toast.message)
  return dismiss
}
