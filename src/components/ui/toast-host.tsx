import type { ReactNode } from 'react'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { hideToast, useToastStore } from '@/lib/toast'
import { radius, spacing } from '@/theme'
import { AppText } from './app-text'
import { Touchable } from './touchable'

const MESSAGE_DURATION_MS = 4000
const ACTION_DURATION_MS = 10_000

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.lg, right: spacing.lg, minHeight: 52, flexDirection: 'row', alignItems: 'center', borderRadius: radius.card, borderWidth: 1, boxShadow: '0 8px 24px #00000033' },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { justifyContent: 'center', alignSelf: 'stretch', paddingHorizontal: spacing.lg },
})

/** Each screen has its own host, because a native modal covers anything drawn at the root. */
export function ToastHost({ bottomInset = 0 }: { bottomInset?: number }): ReactNode {
  const { colors } = useTheme()
  const isFocused = useIsFocused()
  const toast = useToastStore(state => state.toast)

  useEffect(() => {
    if (!toast || !isFocused)
      return
    const timeoutId = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [toast, isFocused])

  if (!toast || !isFocused)
    return null

  function handleAction(): void {
    hideToast()
    toast?.action?.onPress()
  }

  return (
    <View style={[styles.toast, { bottom: bottomInset + spacing.sm, backgroundColor: colors.control, borderColor: colors.borderStrong }]}>
      <AppText variant="small" style={styles.message}>{toast.message}</AppText>
      {toast.action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <AppText variant="smallStrong" color="hot">{toast.action.label}</AppText>
        </Touchable>
      )}
    </View>
  )
}
