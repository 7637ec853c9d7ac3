import type { ReactNode } from 'react'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { Pressable } from 'react-native'
import { MIN_TOUCH_SIZE } from '@/theme'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

function getOpacity(isDisabled: boolean, isPressed: boolean): number {
  if (isDisabled)
    return 0.4
  return isPressed ? 0.65 : 1
}

/** The base of everything tappable: a 44-point target, a pressed state and a light haptic. */
export function Touchable({ onPress, style, disabled, role = 'button', ...props }: TouchableProps): ReactNode {
  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light)
    onPress()
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [{ minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, opacity: getOpacity(disabled === true, pressed) }, style]}
      {...props}
    />
  )
}
