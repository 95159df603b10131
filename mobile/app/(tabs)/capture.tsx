import { Screen } from '@/components/ui'

export default function CaptureTab() {
  return <Screen title="Capture" />
}
