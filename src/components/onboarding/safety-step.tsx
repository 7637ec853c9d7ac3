import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { Button } from '@/components/ui/button'
import { OnboardingStep } from './onboarding-step'
import { SafetyList } from './safety-list'

export function SafetyStep(): ReactNode {
  return (
    <OnboardingStep
      stepNumber={3}
      title="Before you go in"
      subtitle="How you feel always comes before any number in this app."
      footer={<Button title="I understand" onPress={() => router.navigate('/onboarding/protocol')} />}
    >
      <SafetyList />
    </OnboardingStep>
  )
}
