import type { ScaledSize } from 'react-native'
import { Dimensions } from 'react-native'

const DEFAULT_ROOT_FONT_SIZE = 16

/**
 * react-native-web always reports a `fontScale` of 1. After each resize this reports the scale of the root font
 * size instead, so that the large-text screenshots get the layouts that a phone would.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }: { window: ScaledSize }) => {
    window.fontScale = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE
  })
}
