import type { ChangeEvent, ReactNode } from 'react'
import type { DateTimeInputProps } from '@/services/services'
import { format } from 'date-fns/format'
import { useTheme } from '@/hooks/use-theme'
import { fonts, MIN_TOUCH_SIZE, radius, spacing } from '@/theme'

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' }

/** Stands in for the native picker, which renders nothing in a browser. */
export function BrowserDateTimeInput({ mode, label, value, minimumDate, maximumDate, onChange }: DateTimeInputProps): ReactNode {
  const { colors, tints } = useTheme()

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const parts = { date: format(value, PATTERNS.date), time: format(value, PATTERNS.time), [mode]: target.value }
    const next = new Date(`${parts.date}T${parts.time}`)
    if (!Number.isNaN(next.getTime()))
      onChange(next)
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={format(value, PATTERNS[mode])}
      min={minimumDate && format(minimumDate, PATTERNS[mode])}
      max={maximumDate && format(maximumDate, PATTERNS[mode])}
      onChange={handleChange}
      style={{ height: MIN_TOUCH_SIZE, boxSizing: 'border-box', padding: `0 ${spacing.md}px`, border: 0, borderRadius: radius.pill, background: tints.secondary, color: colors.text, fontFamily: fonts.semibold, fontSize: 14 }}
    />
  )
}
