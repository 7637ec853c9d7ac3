import type { UseFormReturn } from 'react-hook-form'
import type { ProfileDetails, ProfileFormValues } from '@/domain/logbook/profile-form'
import { useForm } from 'react-hook-form'
import { parseProfileForm, toProfileFormValues } from '@/domain/logbook/profile-form'
import { toResolverFailure } from '@/lib/form-errors'
import { useToday } from './use-today'

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileDetails>

/** `handleSubmit` passes on valid `ProfileDetails`. */
export function useProfileForm(initial: ProfileDetails): ProfileForm {
  const today = useToday()
  return useForm<ProfileFormValues, unknown, ProfileDetails>({
    defaultValues: toProfileFormValues(initial),
    resolver: (values) => {
      const result = parseProfileForm(values, today)
      return 'details' in result ? { values: result.details, errors: {} } : toResolverFailure<ProfileFormValues>(result.errors)
    },
  })
}
