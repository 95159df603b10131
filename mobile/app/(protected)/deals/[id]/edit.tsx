import { useLocalSearchParams } from 'expo-router'
import { EditDealScreen } from '@/features/deals'

export default function EditDealRoute() {
  const { id, first } = useLocalSearchParams<{ id: string; first?: string }>()
  return <EditDealScreen id={id} datesFirst={first === 'dates'} />
}
