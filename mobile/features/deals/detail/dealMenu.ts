import {
  type ConfirmedStage,
  type DealFile,
  moveStage,
  needsConfirming,
  shareableDates,
  type Stage,
  STAGE_LABELS,
  STAGE_MOVES,
} from '@agent-deal/shared'
import { router } from 'expo-router'
import { goBack, type MenuAction, showToast } from '@/components/ui'
import { saveWithUndo } from '@/features/saving'
import { shareText } from '@/services/device/share'
import { confirmDeleteDeal } from '../confirmDeleteDeal'

export const editDeal = (id: string) => router.navigate(`/deals/${id}/edit`)

/** Deal edit with the key dates on top. */
export const editDates = (id: string) => router.navigate(`/deals/${id}/edit?first=dates`)

export async function shareDates(text: string): Promise<void> {
  try {
    if ((await shareText(text)) === 'copied') showToast({ message: 'Dates copied' })
  } catch {
    showToast({ message: "The dates couldn't be shared. Try again." })
  }
}

function moveWording(from: Stage, to: Stage): Omit<MenuAction, 'onPress'> {
  if (to === 'closed') return { label: 'Mark closed', icon: 'circleCheck' }
  if (to === 'withdrawn') return { label: 'Withdraw', icon: 'x' }
  if (to === 'listing') return { label: 'Back on market', icon: 'rotateCcw' }
  if (from === 'closing') return { label: 'Move back to Contract', icon: 'chevronLeft' }
  return { label: `Move to ${STAGE_LABELS[to]}`, icon: 'arrowRight' }
}

export function dealMenu(file: DealFile, onConfirm: (stage: ConfirmedStage) => void) {
  const { deal } = file
  const dates = shareableDates(file)

  function move(stage: Stage) {
    if (needsConfirming(stage)) return onConfirm(stage)
    void saveWithUndo({
      changes: [moveStage(file, stage)],
      message: `Moved to ${STAGE_LABELS[stage]}`,
    })
  }

  const actions: (MenuAction | false)[] = [
    { label: 'Edit', icon: 'pencil', onPress: () => editDeal(deal.id) },
    dates !== null && {
      label: 'Share dates',
      icon: 'share',
      onPress: () => void shareDates(dates),
    },
    ...STAGE_MOVES[deal.stage].map((stage) => ({
      ...moveWording(deal.stage, stage),
      onPress: () => move(stage),
    })),
    {
      label: 'Delete',
      icon: 'trash',
      destructive: true,
      onPress: () => void confirmDeleteDeal(deal, goBack),
    },
  ]
  return { title: deal.address, actions: actions.filter((action) => action !== false) }
}
