import type { ReactNode } from 'react'
import type { PeerRank } from '@/domain/peers/peer-position'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { radius } from '@/theme'

const MARKER_SIZE = 16

const styles = StyleSheet.create({
  scale: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { position: 'absolute', top: 0, bottom: 0 },
  marker: { position: 'absolute', width: MARKER_SIZE, height: MARKER_SIZE, marginLeft: -MARKER_SIZE / 2, borderRadius: radius.pill, borderWidth: 3 },
})

/** Percentiles 0 to 100 with the middle half shaded. A rank outside it marks its whole quarter, since no point is known. */
export function PeerScale({ rank }: { rank: PeerRank }): ReactNode {
  const { colors, tints } = useTheme()
  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.track, { backgroundColor: tints.secondary }]}>
        <View style={[styles.segment, { left: '25%', width: '50%', backgroundColor: colors.borderStrong, opacity: 0.6 }]} />
        {typeof rank !== 'number' && <View style={[styles.segment, { left: rank === 'below_25th' ? 0 : '75%', width: '25%', backgroundColor: colors.text }]} />}
      </View>
      {typeof rank === 'number' && <View style={[styles.marker, { left: `${rank}%`, backgroundColor: colors.text, borderColor: colors.card }]} />}
    </View>
  )
}
