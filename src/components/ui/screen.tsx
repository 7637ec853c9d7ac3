import type { PropsWithChildren, ReactNode } from 'react'
import { Stack, useNavigation } from 'expo-router'
import { useHeaderHeight } from 'expo-router/react-navigation'
import X from 'lucide-react-native/icons/x'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll'
import { useTheme } from '@/hooks/use-theme'
import { navigateBack } from '@/lib/navigate-back'
import { spacing } from '@/theme'
import { IconButton } from './button'
import { ToastHost } from './toast-host'

interface ScreenProps {
  /** The native header's title. Without one the screen has no header. */
  title?: string
  /** Replaces the native back button. */
  headerLeft?: ReactNode
  headerRight?: ReactNode
  /** Drawn behind the header and the content, such as a `Glow`. */
  background?: ReactNode
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode
}

export const screenStyles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
})

/** The container of a stack screen: native header, scrolling content, footer, keyboard avoidance and toasts. */
export function Screen({ title, headerLeft, headerRight, background, footer, children }: PropsWithChildren<ScreenProps>): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const headerHeight = useHeaderHeight()
  const inputScrollProps = useFocusedInputScroll()
  const hasHeader = title !== undefined
  // A deep link, such as Health Connect's to the privacy screen, can start the app with no screen to go back to.
  const canGoBack = useNavigation().canGoBack()
  const leftButton = headerLeft ?? (!canGoBack && <IconButton icon={X} label="Close" onPress={navigateBack} />)

  // The keyboard covers the home indicator, so the footer's bottom inset can go behind it.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={[screenStyles.fill, { backgroundColor: colors.background }]}>
      <Stack.Screen
        options={{
          title: title ?? '',
          headerShown: hasHeader,
          headerLeft: leftButton ? () => leftButton : undefined,
          headerRight: headerRight ? () => headerRight : undefined,
        }}
      />
      {background}
      <View style={[screenStyles.fill, { marginTop: hasHeader ? headerHeight : insets.top }]}>
        <ScrollView
          {...inputScrollProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[screenStyles.content, !footer && { paddingBottom: insets.bottom + spacing.xl }]}
        >
          {children}
        </ScrollView>
        <ToastHost bottomInset={footer ? 0 : insets.bottom} />
      </View>
      {footer ? <View style={[screenStyles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  )
}
