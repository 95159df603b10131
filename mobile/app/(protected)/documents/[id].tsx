import { useLocalSearchParams } from 'expo-router'
import { DocumentScreen } from '@/features/documents'

export default function DocumentRoute() {
  return <DocumentScreen id={useLocalSearchParams<{ id: string }>().id} />
}
