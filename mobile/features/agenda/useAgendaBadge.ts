import { countDueNow } from '@agent-deal/shared'
import type { BottomTabNavigationOptions } from 'expo-router/js-tabs'
import { useToday } from '@/hooks'
import { useRecords } from '@/stores'

const LARGEST_BADGE = 99

/** The Agenda tab's count of what is overdue or due today. */
export function useAgendaBadge(): BottomTabNavigationOptions {
  const today = useToday()
  const count = useRecords(({ files }) => countDueNow(files.active(), today))
  if (count === 0) return {}
  return {
    tabBarBadge: count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : count,
    tabBarAccessibilityLabel: `Agenda, ${count} due today or overdue`,
  }
}
