import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { shallow } from 'zustand/shallow'

/**
 * Returns `value` as of the last render in which the screen was focused, or null before its first focus.
 * Hidden tabs stay mounted, so this keeps their costly derivations out of another screen's frames.
 */
export function useFocusedValue<Value extends object>(value: Value): Value | null {
  const isFocused = useIsFocused()
  const [focusedValue, setFocusedValue] = useState(isFocused ? value : null)
  if (isFocused && !shallow(focusedValue, value))
    setFocusedValue(value)
  return focusedValue
}
