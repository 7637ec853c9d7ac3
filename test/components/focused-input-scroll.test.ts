import { renderHook } from '@testing-library/react-native'
import { Keyboard, TextInput } from 'react-native'
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll'

jest.mock('expo-router', () => ({ useIsFocused: () => true }))

function createElement(bottom) {
  return { getBoundingClientRect: () => ({ bottom }) }
}

/** Opens the keyboard on a ScrollView that is scrolled by 100 and ends at 400. Returns its `scrollTo`. */
function showKeyboard(inputBottom) {
  const addListener = jest.spyOn(Keyboard, 'addListener')
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(createElement(inputBottom))
  const { ref, onScroll } = renderHook(useFocusedInputScroll).result.current
  ref.current = { getNativeScrollRef: () => createElement(400), scrollTo: jest.fn() }
  onScroll({ nativeEvent: { contentOffset: { y: 100 } } })
  addListener.mock.lastCall[1]()
  return ref.current.scrollTo
}

describe('useFocusedInputScroll', () => {
  it('scrolls a covered input into view', () => {
    expect(showKeyboard(600)).toHaveBeenCalledWith({ y: 332 })
  })

  it('does not scroll for a visible input', () => {
    expect(showKeyboard(300)).not.toHaveBeenCalled()
  })
})
