import type { ReactNode } from 'react'
import type { ProfileDetails } from '@/domain/logbook/profile-form'
import { getLocales } from 'expo-localization'
import { router } from 'expo-router'
import { ProfileFields } from '@/components/profile/profile-fields'
import { Button } from '@/components/ui/button'
import { useLogbook } from '@/hooks/use-logbook'
import { useProfileForm } from '@/hooks/use-profile-form'
import { trySave } from '@/lib/try-save'
import { OnboardingStep } from './onboarding-step'

function getDefaultDetails(): ProfileDetails {
  return { birthYear: null, sex: null, unit: getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C' }
}

export function ProfileStep(): ReactNode {
  const profile = useLogbook(state => state.logbook.profile)
  const saveProfile = useLogbook(state => state.saveProfile)
  const form = useProfileForm(profile ?? getDefaultDetails())

  function saveAndContinue(details: ProfileDetails): void {
    if (trySave(() => saveProfile(details)))
      router.navigate('/onboarding/health')
  }

  return (
    <OnboardingStep
      stepNumber={1}
      title="About you"
      subtitle="Skip what you like. You can change all of it in Settings."
      footer={<Button title="Continue" onPress={() => void form.handleSubmit(saveAndContinue)()} />}
    >
      <ProfileFields form={form} />
    </OnboardingStep>
  )
}
