import type { ReactNode } from 'react'
import type { DateTimeInputProps } from '@/services/services'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform } from 'react-native'
import { toDateKey } from '@/domain/dates'
import { useTheme } from '@/hooks/use-theme'
import { formatClockTime, formatFullDate } from '@/lib/format'
import { Button } from './button'

/** The compact picker on iOS; on Android, a button that opens the system dialog. */
export function NativeDateTimeInput({ label, onChange, ...props }: DateTimeInputProps): ReactNode {
  const { isDark } = useTheme()
  const pickerProps = { ...props, onValueChange: (_event: unknown, value: Date) => onChange(value) }

  if (Platform.OS === 'ios')
    return <DateTimePicker {...pickerProps} accessibilityLabel={label} display="compact" themeVariant={isDark ? 'dark' : 'light'} />

  const timeMs = props.value.getTime()
  const text = props.mode === 'date' ? formatFullDate(toDateKey(timeMs)) : formatClockTime(timeMs)
  return <Button title={text} aria-label={`${label}: ${text}`} variant="secondary" isCompact onPress={() => DateTimePickerAndroid.open(pickerProps)} />
}
