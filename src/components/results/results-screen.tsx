import type { ReactNode } from 'react'
import { HealthBanner } from '@/components/health/health-banner'
import { AppText } from '@/components/ui/app-text'
import { Column } from '@/components/ui/layout'
import { listStyles } from '@/components/ui/list'
import { TabListScreen, TabScreen } from '@/components/ui/tab-screen'
import { listReports } from '@/domain/comparison/report'
import { useReportInput } from '@/hooks/use-report'
import { EarlierWeeksSection } from './earlier-weeks-section'
import { EvidenceNote } from './evidence-note'
import { SoFarCard } from './so-far-card'
import { WeekReportRow } from './week-report-row'

export function ResultsScreen(): ReactNode {
  const input = useReportInput()
  if (!input)
    return <TabScreen title="Results" />

  const { soFar, weeks } = listReports(input)
  return (
    <TabListScreen
      title="Results"
      data={weeks}
      keyExtractor={week => week.weekStart}
      renderItem={({ item }) => <WeekReportRow week={item} today={input.today} />}
      initialNumToRender={4}
      ListFooterComponent={EvidenceNote}
    >
      <HealthBanner />
      <SoFarCard report={soFar} />
      <EarlierWeeksSection headline={soFar.headline} />
      {weeks.length > 0 && (
        <Column style={listStyles.caption}>
          <AppText role="heading" variant="bodyStrong">Weekly reports</AppText>
          <AppText variant="caption" color="secondary">Each one covers every week up to its Sunday.</AppText>
        </Column>
      )}
    </TabListScreen>
  )
}
