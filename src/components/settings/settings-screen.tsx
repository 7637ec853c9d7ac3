import type { ReactNode } from 'react'
import { AccountSettingsRows } from '@/components/account/account-settings-rows'
import { HealthSettingsRows } from '@/components/health/health-settings-rows'
import { SubscriptionSettingsRows } from '@/components/paywall/subscription-settings-rows'
import { AlarmSettingsRows } from '@/components/timer/alarm-settings-rows'
import { ListSection } from '@/components/ui/list'
import { TabScreen } from '@/components/ui/tab-screen'
import { AboutSection } from './about-section'
import { DataSection } from './data-section'
import { PreferencesSection } from './preferences-section'
import { ProtocolSection } from './protocol-section'

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings">
      <ProtocolSection />
      <PreferencesSection />
      <ListSection title="Alarm"><AlarmSettingsRows /></ListSection>
      <ListSection title="Health data"><HealthSettingsRows /></ListSection>
      <ListSection title="Account"><AccountSettingsRows /></ListSection>
      <ListSection title="Subscription"><SubscriptionSettingsRows /></ListSection>
      <DataSection />
      <AboutSection />
    </TabScreen>
  )
}
