import type { ReactNode } from 'react'
import type { ProfileForm } from '@/hooks/use-profile-form'
import { Controller } from 'react-hook-form'
import { Card } from '@/components/ui/card'
import { PickerRow } from '@/components/ui/picker-row'
import { TextField } from '@/components/ui/text-field'

const SEX_OPTIONS = [
  { value: 'unspecified', label: 'Rather not say' },
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
] as const

const UNIT_OPTIONS = [
  { value: 'F', label: 'Fahrenheit (°F)' },
  { value: 'C', label: 'Celsius (°C)' },
] as const

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  return (
    <>
      <Controller
        control={form.control}
        name="birthYear"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Birth year"
            placeholder="Optional"
            hint="Birth year and sex are only used to compare you with people like you."
            inputMode="numeric"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Card isList>
        <Controller control={form.control} name="sex" render={({ field }) => <PickerRow title="Sex" options={SEX_OPTIONS} value={field.value} onChange={field.onChange} />} />
        <Controller control={form.control} name="unit" render={({ field }) => <PickerRow title="Unit" options={UNIT_OPTIONS} value={field.value} onChange={field.onChange} />} />
      </Card>
    </>
  )
}
