import { Stack } from 'expo-router'
import { stackProps } from '@/components/ui'

export default function ProtectedLayout() {
  return <Stack {...stackProps} />
}
