import { useLocalSearchParams } from 'expo-router'
import { CaptureForDealScreen } from '@/features/documents'

export default function CaptureForDealRoute() {
  return <CaptureForDealScreen dealId={useLocalSearchParams<{ id: string }>().id} />
}
