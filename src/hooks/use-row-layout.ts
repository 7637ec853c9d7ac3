import { useWindowDimensions } from 'react-native'

/** Window widths in points at the default text size. Larger text has the effect of a narrower window. */
const MIN_WIDTHS = { icon: 330, twoColumns: 280 }

/** Says what a list row has room for. */
export function useRowLayout(): { hasIcon: boolean, hasTwoColumns: boolean } {
  const { width, fontScale } = useWindowDimensions()
  const scaledWidth = width / fontScale
  return { hasIcon: scaledWidth >= MIN_WIDTHS.icon, hasTwoColumns: scaledWidth >= MIN_WIDTHS.twoColumns }
}
