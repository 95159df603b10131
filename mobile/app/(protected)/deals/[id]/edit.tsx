import { useLocalSearchParams } from 'expo-router'
import { EditDealScreen } from '@/features/deals'

export default function EditDealRoute() {
  return <EditDealScreen id={useLocalSearchParams<{ id: string }>().id} />
}
