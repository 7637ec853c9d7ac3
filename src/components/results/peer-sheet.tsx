import type { ReactNode } from 'react'
import type { Metric } from '@/domain/health/series'
import type { PeerPosition } from '@/domain/peers/peer-position'
import BookOpen from 'lucide-react-native/icons/book-open'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { DoiLink } from '@/components/evidence/doi-link'
import { AppText } from '@/components/ui/app-text'
import { FactList } from '@/components/ui/fact-list'
import { Column } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { RECENT_DAY_COUNT } from '@/domain/comparison/series-columns'
import { PEER_SOURCES } from '@/domain/peers/peer-sources'
import { formatPeerGroup, formatPeerRank } from '@/domain/peers/peer-text'
import { formatMetricValue } from './format-metric'
import { PeerScale } from './peer-scale'

interface PeerSheetProps {
  metric: Metric
  position: PeerPosition
  isVisible: boolean
  onClose: () => void
}

export function PeerSheet({ metric, position, ...sheet }: PeerSheetProps): ReactNode {
  const { measure, norm, mean, valueCount, rank } = position
  const { citation, doi, derivation, limits } = PEER_SOURCES[measure]
  const format = (value: number): string => formatMetricValue(metric, value)
  return (
    <Sheet {...sheet} title={formatPeerRank(rank)}>
      <AppText>
        {`You averaged ${format(mean)} over this report’s last ${RECENT_DAY_COUNT} days (${valueCount} readings). Half of ${formatPeerGroup(position)} fall between ${format(norm.p25)} and ${format(norm.p75)}.`}
      </AppText>
      <Column gap="sm">
        <PeerScale rank={rank} />
        <AppText variant="caption" color="secondary">This is approximate. Devices differ, so your own trend says more than your rank.</AppText>
      </Column>
      <FactList
        facts={[
          { icon: BookOpen, tone: 'secondary', title: citation, text: derivation },
          { icon: TriangleAlert, tone: 'warning', title: 'Limits', text: limits },
        ]}
      />
      {doi !== null && <DoiLink doi={doi} citation={citation} />}
    </Sheet>
  )
}
