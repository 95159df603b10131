import { type Deal, deleteDeal } from '@agent-deal/shared'
import { confirm } from '@/components/ui'
import { saveAtOnce } from '@/features/saving'

/** `leave` runs with the delete, so that the deal's screens never show it as gone. */
export async function confirmDeleteDeal(deal: Deal, leave: () => void): Promise<void> {
  const confirmed = await confirm({
    title: `Delete ${deal.address}?`,
    message: "Its tasks, offers, documents and lockbox codes go with it. This can't be undone.",
    confirmLabel: 'Delete',
    destructive: true,
  })
  if (!confirmed) return
  leave()
  void saveAtOnce([deleteDeal(deal.id)])
}
