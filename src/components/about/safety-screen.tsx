import type { ReactNode } from 'react'
import { SafetyList } from '@/components/onboarding/safety-list'
import { AppText } from '@/components/ui/app-text'
import { Screen } from '@/components/ui/screen'

export function SafetyScreen(): ReactNode {
  return (
    <Screen title="Sauna safety">
      <AppText variant="title">How you feel comes before any number.</AppText>
      <SafetyList />
    </Screen>
  )
}
