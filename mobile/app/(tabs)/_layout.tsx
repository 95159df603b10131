import { Tabs } from 'expo-router/js-tabs'
import { tabOptions, useTabsProps } from '@/components/ui'
import { useRole } from '@/features/account'
import { useAgendaBadge } from '@/features/agenda'
import { useUnfiledDocuments } from '@/features/documents'

export default function TabsLayout() {
  const isAdmin = useRole() === 'admin'
  const badge = useAgendaBadge()
  const unfiledCount = useUnfiledDocuments().length
  return (
    <Tabs {...useTabsProps()}>
      <Tabs.Protected guard={!isAdmin}>
        <Tabs.Screen name="index" options={tabOptions('Deals', 'house')} />
        <Tabs.Screen
          name="agenda"
          options={{ ...tabOptions('Agenda', 'calendarCheck'), ...badge }}
        />
        <Tabs.Screen
          name="capture"
          options={{ ...tabOptions('Capture', 'camera'), tabBarBadge: unfiledCount || undefined }}
        />
        <Tabs.Screen name="earnings" options={tabOptions('Earnings', 'wallet')} />
      </Tabs.Protected>
      <Tabs.Protected guard={isAdmin}>
        <Tabs.Screen name="team" options={tabOptions('Team', 'users')} />
      </Tabs.Protected>
      <Tabs.Screen name="settings" options={tabOptions('Settings', 'settings')} />
    </Tabs>
  )
}
