import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import { useTheme } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme'

interface SegmentedControlProps<Value extends string> {
  label: string
  options: readonly { value: Value, label: string, spokenLabel?: string }[]
  value: Value
  onChange: (value: Value) => void
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexShrink: 1, borderRadius: radius.pill },
  // The padding insets the selected pill without shrinking its touch target.
  segment: { flexShrink: 1, minWidth: 52, padding: 3 },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md, borderRadius: radius.pill },
})

export function SegmentedControl<Value extends string>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme()
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.control }]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable key={option.value} role="radio" aria-label={option.spokenLabel ?? option.label} aria-checked={isSelected} onPress={() => onChange(option.value)} style={styles.segment}>
            <View style={[styles.pill, isSelected && { backgroundColor: colors.text }]}>
              <AppText variant="smallStrong" color={isSelected ? 'inverse' : 'secondary'} align="center" maxFontSizeMultiplier={1.4}>{option.label}</AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}
