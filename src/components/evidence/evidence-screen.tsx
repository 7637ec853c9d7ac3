import type { PropsWithChildren, ReactNode } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { FactList } from '@/components/ui/fact-list'
import { Column } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { STUDIES } from '@/domain/evidence/studies'
import { PEER_SOURCES } from '@/domain/peers/peer-sources'
import { spacing } from '@/theme'
import { METHOD_FACTS } from './method-facts'
import { PeerSourceCard, StudyCard } from './source-cards'

const PROTOCOL_STUDIES = Object.values(STUDIES).filter(({ design }) => design !== 'Randomized')
const TRIALS = Object.values(STUDIES).filter(({ design }) => design === 'Randomized')

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column gap="md" style={{ paddingTop: spacing.sm }}>
      <AppText role="heading" variant="heading">{title}</AppText>
      {children}
    </Column>
  )
}

export function EvidenceScreen(): ReactNode {
  return (
    <Screen title="Studies and method">
      <Column gap="sm">
        <AppText role="heading" variant="title">What the studies show, and what they don’t.</AppText>
        <AppText variant="small" color="secondary">
          The studies behind the protocols are observational, and later trials are more guarded. These summaries come from abstracts and secondary copies, not the full papers.
        </AppText>
      </Column>
      <Section title="Behind the protocols">
        {PROTOCOL_STUDIES.map(study => <StudyCard key={study.doi} study={study} />)}
      </Section>
      <Section title="Randomized trials">
        {TRIALS.map(study => <StudyCard key={study.doi} study={study} />)}
      </Section>
      <Section title="How your report works">
        <Card><FactList facts={METHOD_FACTS} /></Card>
      </Section>
      <Section title="Peer figures">
        {Object.values(PEER_SOURCES).map(source => <PeerSourceCard key={source.title} source={source} />)}
      </Section>
    </Screen>
  )
}
