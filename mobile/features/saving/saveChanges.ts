import type { Change } from '@agent-deal/shared'
import { showToast } from '@/components/ui'
import { records } from '@/stores'

const UNDO_MS = 5_000
const FAILURE_MS = 8_000

export function showFailure(error: unknown): void {
  showToast({ message: (error as Error).message, durationMs: FAILURE_MS })
}

/** For one-tap changes, which have no form to show a failure in. False if nothing was saved. */
export async function saveAtOnce(changes: Change[]): Promise<boolean> {
  try {
    await records.save(changes)
    return true
  } catch (error) {
    showFailure(error)
    return false
  }
}

interface UndoableSave {
  changes: Change[]
  message: string
  durationMs?: number
}

/** Holds the changes in the queue while their toast shows. Rejects as `records.save` does. */
export async function holdForUndo({ changes, message, durationMs = UNDO_MS }: UndoableSave) {
  const held = records.hold(changes, () => dismiss())
  const dismiss = showToast({
    message,
    durationMs,
    action: { label: 'Undo', onPress: () => void held.undo().catch(showFailure) },
    onEnd: held.keep,
  })
  await held.saved.catch((error: unknown) => {
    dismiss()
    throw error
  })
}

/** As `saveAtOnce`, with an Undo that works from any screen. */
export function saveWithUndo(save: UndoableSave): Promise<boolean> {
  return holdForUndo(save).then(
    () => true,
    (error: unknown) => {
      showFailure(error)
      return false
    },
  )
}
