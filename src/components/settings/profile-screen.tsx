import type { ReactNode } from 'react'
import type { ProfileDetails } from '@/domain/logbook/profile-form'
import { useFormState } from 'react-hook-form'
import { ProfileFields } from '@/components/profile/profile-fields'
import { Button } from '@/components/ui/button'
import { UnsavedChangesSheet } from '@/components/ui/confirm-sheet'
import { Screen } from '@/components/ui/screen'
import { useExitGuard } from '@/hooks/use-exit-guard'
import { useLogbook, useProfile } from '@/hooks/use-logbook'
import { useProfileForm } from '@/hooks/use-profile-form'
import { trySave } from '@/lib/try-save'

export function ProfileScreen(): ReactNode {
  const saveProfile = useLogbook(state => state.saveProfile)
  const form = useProfileForm(useProfile())
  const { isDirty } = useFormState({ control: form.control })
  const guard = useExitGuard(isDirty)

  function saveAndExit(details: ProfileDetails): void {
    if (trySave(() => saveProfile(details)))
      guard.exit()
  }

  return (
    <Screen title="Profile" footer={<Button title="Save profile" onPress={() => void form.handleSubmit(saveAndExit)()} />}>
      <ProfileFields form={form} />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  )
}
