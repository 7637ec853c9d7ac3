import type { ReactNode } from 'react'
import type { RowLabelProps } from './list'
import { Picker } from '@react-native-picker/picker'
import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { fonts, MIN_TOUCH_SIZE, radius, spacing } from '@/theme'
import { Button } from './button'
import { ControlRow } from './control-row'
import { ListRow } from './list'
import { Sheet } from './sheet'

interface PickerRowProps<Value extends string> extends RowLabelProps {
  options: readonly { value: Value, label: string }[]
  value: Value
  onChange: (value: Value) => void
}

const styles = StyleSheet.create({
  frame: { width: 172, borderRadius: radius.control, paddingHorizontal: spacing.xs },
  dropdown: { minHeight: MIN_TOUCH_SIZE, borderWidth: 0, fontFamily: fonts.regular, fontSize: 16 },
})

/** A dropdown on Android. On iOS the picker is a wheel, which opens in a sheet. */
export function PickerRow<Value extends string>({ options, value, onChange, ...label }: PickerRowProps<Value>): ReactNode {
  const { colors } = useTheme()
  const [isWheelOpen, setIsWheelOpen] = useState(false)
  const pickerProps = { accessibilityLabel: label.title, selectedValue: value, onValueChange: (next: Value) => onChange(next) }
  const items = options.map(option => <Picker.Item key={option.value} {...option} />)

  if (Platform.OS === 'ios') {
    return (
      <>
        <ListRow {...label} value={options.find(option => option.value === value)?.label} onPress={() => setIsWheelOpen(true)} />
        <Sheet isVisible={isWheelOpen} title={`Choose ${label.title.toLowerCase()}`} onClose={() => setIsWheelOpen(false)}>
          <Picker {...pickerProps} itemStyle={{ color: colors.text }}>{items}</Picker>
          <Button title="Done" onPress={() => setIsWheelOpen(false)} />
        </Sheet>
      </>
    )
  }

  return (
    <ControlRow {...label}>
      <View style={[styles.frame, { backgroundColor: colors.control }]}>
        <Picker {...pickerProps} mode="dropdown" dropdownIconColor={colors.secondary} style={[styles.dropdown, { color: colors.text, backgroundColor: colors.control }]}>{items}</Picker>
      </View>
    </ControlRow>
  )
}
