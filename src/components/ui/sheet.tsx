import type { PropsWithChildren, ReactNode } from 'react'
import { useIsFocused } from 'expo-router'
import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { useTheme } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme'
import { AppText } from './app-text'
import { IconButton } from './button'
import { Row } from './layout'

export interface SheetProps {
  isVisible: boolean
  title: string
  onClose: () => void
}

const DISMISS_DISTANCE = 80
const ENTER_DISTANCE = 240

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end' },
  panel: { maxHeight: '88%', borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.xs },
  grabber: { alignSelf: 'center', width: 36, height: 4, borderRadius: radius.pill },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
})

export function Sheet({ isVisible, title, onClose, children }: PropsWithChildren<SheetProps>): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const offset = useSharedValue(ENTER_DISTANCE)
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  // When another screen opens, such as the alarm, iOS dismisses the modal without calling onRequestClose.
  const isFocused = useIsFocused()
  useEffect(() => {
    if (isVisible && !isFocused)
      onClose()
  }, [isVisible, isFocused, onClose])

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(event => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE)
        scheduleOnRN(onClose)
      else
        offset.set(withTiming(0))
    })

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : ENTER_DISTANCE, { duration: 220 }))
  }, [isVisible, offset])

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, { backgroundColor: colors.card }, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.grabber, { backgroundColor: colors.borderStrong }]} />
              <Row gap="md" justify="space-between">
                <AppText role="heading" variant="heading">{title}</AppText>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>{children}</ScrollView>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  )
}
