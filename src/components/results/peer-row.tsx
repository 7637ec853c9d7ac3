import type { ReactNode } from 'react'
import type { Metric } from '@/domain/health/series'
import type { PeerComparison, PeerPosition } from '@/domain/peers/peer-position'
import Info from 'lucide-react-native/icons/info'
import { useState } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Touchable } from '@/components/ui/touchable'
import { METRIC_NAMES } from '@/domain/comparison/metric-text'
import { RECENT_DAY_COUNT } from '@/domain/comparison/series-columns'
import { MIN_PEER_VALUE_COUNT } from '@/domain/peers/peer-position'
import { formatPeerGroup, formatPeerRank } from '@/domain/peers/peer-text'
import { spacing } from '@/theme'
import { PeerScale } from './peer-scale'
import { PeerSheet } from './peer-sheet'

function RankedPeerRow({ metric, position }: { metric: Metric, position: PeerPosition }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const rank = formatPeerRank(position.rank)
  const group = `Approximate, among ${formatPeerGroup(position)}`
  return (
    <>
      <Touchable aria-label={`${METRIC_NAMES[metric].title}: ${rank}. ${group}`} accessibilityHint="Shows the source and its limits" onPress={() => setIsSheetOpen(true)} style={{ gap: spacing.sm }}>
        <Column>
          <Row gap="sm" justify="space-between">
            <AppText variant="smallStrong">{rank}</AppText>
            <Icon icon={Info} size={16} color="secondary" />
          </Row>
          <AppText variant="caption" color="secondary">{group}</AppText>
          {metric === 'rhr' && <AppText variant="caption" color="secondary">Lower is better here.</AppText>}
        </Column>
        <PeerScale rank={position.rank} />
      </Touchable>
      <PeerSheet metric={metric} position={position} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  )
}

/** An incomplete profile is left to the report, which asks for it once. */
export function PeerRow({ metric, peer }: { metric: Metric, peer: Exclude<PeerComparison, { status: 'incomplete_profile' }> }): ReactNode {
  if (peer.status === 'ranked')
    return <RankedPeerRow metric={metric} position={peer} />
  return (
    <AppText variant="small" color="secondary">
      {peer.status === 'no_norm'
        ? 'No peer position: the published figures don’t cover your age.'
        : `A peer position needs readings on ${MIN_PEER_VALUE_COUNT} of the last ${RECENT_DAY_COUNT} days. This report has ${peer.valueCount}.`}
    </AppText>
  )
}
