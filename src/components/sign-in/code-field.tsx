import type { ReactNode } from 'react'
import { CODE_LENGTH } from '@contracts/api'
import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { FieldError } from '@/components/ui/field-error'
import { Column, Row } from '@/components/ui/layout'
import { parseCodeInput } from '@/domain/sync/sign-in-code'
import { useTheme } from '@/hooks/use-theme'
import { radius } from '@/theme'

interface CodeFieldProps {
  code: string
  error?: string
  onChange: (code: string) => void
}

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index)

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 60, borderRadius: radius.control, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
  activeBox: { borderWidth: 2 },
  // iOS gives no touches, and so no paste menu, to a view with an opacity of 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
})

/** One invisible input lies over the boxes, so autofill, paste and screen readers see a single field. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactNode {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const restingColor = error ? colors.danger : colors.borderStrong

  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {DIGIT_INDEXES.map((index) => {
            const isActive = isFocused && index === code.length
            return (
              <View key={index} style={[styles.box, isActive && styles.activeBox, { backgroundColor: colors.card, borderColor: isActive ? colors.text : restingColor }]}>
                <AppText variant="title" isTabular>{code[index]}</AppText>
              </View>
            )
          })}
        </Row>
        <TextInput
          aria-label={`${CODE_LENGTH}-digit code`}
          value={code}
          onChangeText={text => onChange(parseCodeInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          caretHidden
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Column>
  )
}
