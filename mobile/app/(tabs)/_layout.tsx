import { Tabs } from 'expo-router/js-tabs'
import { tabOptions, useTabsProps } from '@/components/ui'

export default function TabsLayout() {
  return (
    <Tabs {...useTabsProps()}>
      <Tabs.Screen name="index" options={tabOptions('Deals', 'house')} />
      <Tabs.Screen name="agenda" options={tabOptions('Agenda', 'calendarCheck')} />
      <Tabs.Screen name="capture" options={tabOptions('Capture', 'camera')} />
      <Tabs.Screen name="earnings" options={tabOptions('Earnings', 'wallet')} />
      <Tabs.Screen name="team" options={tabOptions('Team', 'users')} />
      <Tabs.Screen name="settings" options={tabOptions('Settings', 'settings')} />
    </Tabs>
  )
}
