import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import type { PeerRank } from '@/domain/peers/peer-position'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Column, Row } from '@/components/ui/layout'
import { useTheme } from '@/hooks/use-theme'
import { radius } from '@/theme'

const MARKER_SIZE = 16
const QUARTILE_LABELS = ['25th', '50th', '75th']

const styles = StyleSheet.create({
  scale: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 8, borderRadius: radius.pill },
  middleHalf: { flex: 1, marginHorizontal: '25%', opacity: 0.6 },
  marker: { position: 'absolute', height: MARKER_SIZE, borderRadius: radius.pill },
  label: { width: '25%' },
})

/** Percentiles 0 to 100 with the middle half shaded. A rank outside it outlines its whole quarter, since no point is known. */
export function PeerScale({ rank }: { rank: PeerRank }): ReactNode {
  const { colors, tints } = useTheme()
  const markerStyle: ViewStyle = typeof rank === 'number'
    ? { left: `${rank}%`, width: MARKER_SIZE, marginLeft: -MARKER_SIZE / 2, backgroundColor: colors.text, borderWidth: 3, borderColor: colors.card }
    : { left: rank === 'below_25th' ? 0 : '75%', width: '25%', borderWidth: 2, borderColor: colors.text }
  return (
    <Column aria-hidden gap="xs">
      <View style={styles.scale}>
        <View style={[styles.track, { backgroundColor: tints.secondary }]}>
          <View style={[styles.middleHalf, { backgroundColor: colors.borderStrong }]} />
        </View>
        <View style={[styles.marker, markerStyle]} />
      </View>
      <Row justify="center">
        {QUARTILE_LABELS.map(label => <AppText key={label} variant="caption" color="secondary" align="center" style={styles.label}>{label}</AppText>)}
      </Row>
    </Column>
  )
}
