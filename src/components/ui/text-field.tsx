import type { ReactNode, Ref } from 'react'
import type { TextInputProps } from 'react-native'
import { StyleSheet, TextInput } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { fonts, radius, spacing } from '@/theme'
import { AppText } from './app-text'
import { FieldError } from './field-error'
import { Column } from './layout'
import { listStyles } from './list'

interface TextFieldProps extends TextInputProps {
  label: string
  hint?: string
  error?: string
  ref?: Ref<TextInput>
}

const styles = StyleSheet.create({
  input: { minHeight: 52, borderRadius: radius.card, borderWidth: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, fontFamily: fonts.regular, fontSize: 16 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
})

export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactNode {
  const { colors } = useTheme()
  return (
    <Column gap="sm">
      <AppText aria-hidden variant="smallStrong" color="secondary" style={listStyles.caption}>{label}</AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondary}
        style={[styles.input, props.multiline && styles.multiline, { backgroundColor: colors.card, borderColor: error ? colors.danger : colors.border, color: colors.text }, style]}
        {...props}
      />
      {hint !== undefined && !error && <AppText variant="caption" color="secondary" style={listStyles.caption}>{hint}</AppText>}
      <FieldError message={error} />
    </Column>
  )
}
