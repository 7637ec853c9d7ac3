import type { Sex, TemperatureUnit } from '@contracts/records'
import type { ProfileSettings } from './edits'
import type { DateKey } from '@/domain/dates'
import { parseTypedInteger } from '@/domain/typed-number'

export type ProfileDetails = Pick<ProfileSettings, 'birthYear' | 'sex' | 'unit'>

export interface ProfileFormValues {
  birthYear: string
  sex: Sex | 'unspecified'
  unit: TemperatureUnit
}

const AGE_RANGE = { min: 13, max: 120 }

export function toProfileFormValues({ birthYear, sex, unit }: ProfileDetails): ProfileFormValues {
  return { birthYear: birthYear === null ? '' : String(birthYear), sex: sex ?? 'unspecified', unit }
}

/** Returns the details that `values` describe, or a message for the invalid field. */
export function parseProfileForm(values: ProfileFormValues, today: DateKey): { details: ProfileDetails } | { errors: { birthYear: string } } {
  const currentYear = Number(today.slice(0, 4))
  const range = { min: currentYear - AGE_RANGE.max, max: currentYear - AGE_RANGE.min }
  const birthYear = parseTypedInteger(values.birthYear, range)
  if (birthYear === null && values.birthYear.trim() !== '')
    return { errors: { birthYear: `Enter a year from ${range.min} to ${range.max}, or leave it empty.` } }
  return { details: { birthYear, sex: values.sex === 'unspecified' ? null : values.sex, unit: values.unit } }
}
