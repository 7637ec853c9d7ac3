import type { DateTimeInputProps } from '@/services/services'
import { View } from 'react-native'

/** Change it with `pickDateTime`. Its accessibility value is the time in milliseconds. */
export function FakeDateTimeInput({ label, value }: DateTimeInputProps) {
  return <View aria-label={label} aria-valuenow={value.getTime()} />
}
