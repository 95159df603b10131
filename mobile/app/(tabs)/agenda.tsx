import { Screen } from '@/components/ui'

export default function AgendaTab() {
  return <Screen title="Agenda" />
}
