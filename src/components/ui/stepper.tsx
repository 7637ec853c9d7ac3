import type { PropsWithChildren, ReactNode, Ref } from 'react'
import type { RowLabelProps } from './list'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native'
import { clampToRange } from '@/domain/math'
import { parseTypedNumber } from '@/domain/typed-number'
import { useTheme } from '@/hooks/use-theme'
import { fonts, MIN_TOUCH_SIZE } from '@/theme'
import { AppText } from './app-text'
import { ControlRow } from './control-row'
import { Row } from './layout'
import { StepButton } from './step-button'

interface StepperBaseProps extends RowLabelProps {
  unit?: string
  range: { min: number, max: number }
  error?: string
}

export interface StepperProps extends StepperBaseProps {
  value: number
  onChange: (value: number) => void
}

export interface StepperFieldProps extends StepperBaseProps {
  text: string
  onChangeText: (text: string) => void
  /** Where the buttons start from when `text` is not a number. */
  fallbackValue?: number
  ref?: Ref<TextInput>
}

const MAX_FONT_SCALE = 1.6
const DIGIT_WIDTH = 13.5

const styles = StyleSheet.create({
  value: { minWidth: 64, justifyContent: 'center', gap: 2 },
  input: { minHeight: MIN_TOUCH_SIZE, padding: 0, textAlign: 'center', fontFamily: fonts.bold, fontSize: 20, fontVariant: ['tabular-nums'] },
  unit: { paddingTop: 5 },
})

function StepperFrame({ value, onChange, range, unit, children, ...row }: PropsWithChildren<StepperProps>): ReactNode {
  const name = row.title.toLowerCase()
  return (
    <ControlRow {...row}>
      <Row>
        <StepButton icon={Minus} label={`Decrease ${name}`} disabled={value <= range.min} onStep={() => onChange(clampToRange(value - 1, range))} />
        <Row style={styles.value}>
          {children}
          {unit !== undefined && <AppText aria-hidden variant="caption" color="secondary" style={styles.unit}>{unit}</AppText>}
        </Row>
        <StepButton icon={Plus} label={`Increase ${name}`} disabled={value >= range.max} onStep={() => onChange(clampToRange(value + 1, range))} />
      </Row>
    </ControlRow>
  )
}

export function Stepper(props: StepperProps): ReactNode {
  const { title, value, unit = '' } = props
  return (
    <StepperFrame {...props}>
      <AppText variant="heading" isTabular aria-live="polite" accessibilityLabel={`${title}: ${value} ${unit}`.trim()}>{value}</AppText>
    </StepperFrame>
  )
}

/** A stepper whose value can also be typed. The form validates `text`. */
export function StepperField({ text, onChangeText, fallbackValue, ref, ...props }: StepperFieldProps): ReactNode {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const value = Math.round(parseTypedNumber(text) ?? fallbackValue ?? props.range.min)
  const width = (clampToRange(text.length, { min: 1, max: 5 }) * DIGIT_WIDTH + 2) * Math.min(fontScale, MAX_FONT_SCALE)
  return (
    <StepperFrame {...props} value={value} onChange={next => onChangeText(String(next))}>
      <TextInput
        ref={ref}
        aria-label={props.unit ? `${props.title}, ${props.unit}` : props.title}
        value={text}
        onChangeText={onChangeText}
        placeholder="–"
        placeholderTextColor={colors.secondary}
        inputMode="numeric"
        selectTextOnFocus
        hitSlop={{ left: 16, right: 16 }}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { width, color: props.error ? colors.danger : colors.text }]}
      />
    </StepperFrame>
  )
}
