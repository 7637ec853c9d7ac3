import type { RefObject } from 'react'
import type { ScrollView, ScrollViewProps } from 'react-native'
import { useIsFocused } from 'expo-router'
import { useEffect, useRef } from 'react'
import { Keyboard, TextInput } from 'react-native'

/** Leaves room for the error message below the input. */
const INPUT_MARGIN = 32

/**
 * Returns props for a ScrollView that scroll the focused input into view once the keyboard is open.
 * iOS does not do this for a multiline input.
 */
export function useFocusedInputScroll(): Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & { ref: RefObject<ScrollView | null> } {
  const scrollViewRef = useRef<ScrollView>(null)
  const offsetRef = useRef(0)
  const isFocused = useIsFocused()

  useEffect(() => {
    if (!isFocused)
      return
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current
      const viewport = scrollView?.getNativeScrollRef()?.getBoundingClientRect()
      const input = TextInput.State.currentlyFocusedInput()?.getBoundingClientRect()
      const overflow = viewport && input ? input.bottom + INPUT_MARGIN - viewport.bottom : 0
      if (overflow > 0)
        scrollView?.scrollTo({ y: offsetRef.current + overflow })
    })
    return () => subscription.remove()
  }, [isFocused])

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.contentOffset.y
    },
  }
}
