import type { ReactNode } from 'react'
import type { Study } from '@/domain/evidence/studies'
import type { PeerSource } from '@/domain/peers/peer-sources'
import { AppText } from '@/components/ui/app-text'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { DoiLink } from './doi-link'

export function StudyCard({ study: { citation, doi, design, participants, finding } }: { study: Study }): ReactNode {
  return (
    <Card>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <AppText variant="bodyStrong">{citation}</AppText>
          <Badge label={design} />
        </Row>
        <AppText variant="caption" color="secondary">{participants}</AppText>
      </Column>
      <AppText variant="small">{finding}</AppText>
      <DoiLink doi={doi} citation={citation} />
    </Card>
  )
}

export function PeerSourceCard({ source: { title, citation, doi, derivation, limits } }: { source: PeerSource }): ReactNode {
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="secondary">{citation}</AppText>
      </Column>
      <AppText variant="small">{derivation}</AppText>
      <AppText variant="small" color="secondary">{limits}</AppText>
      {doi !== null && <DoiLink doi={doi} citation={citation} />}
    </Card>
  )
}
