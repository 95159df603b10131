import { useLocalSearchParams } from 'expo-router'
import { DealDetailScreen } from '@/features/deals'

export default function DealDetailRoute() {
  return <DealDetailScreen id={useLocalSearchParams<{ id: string }>().id} />
}
