import type { ReactNode } from 'react'
import type { Report } from '@/domain/comparison/report'
import { router } from 'expo-router'
import Users from 'lucide-react-native/icons/users'
import { HealthBanner } from '@/components/health/health-banner'
import { AppText } from '@/components/ui/app-text'
import { Banner } from '@/components/ui/banner'
import { Column } from '@/components/ui/layout'
import { LoadingView } from '@/components/ui/state-view'
import { describeHeadline } from '@/domain/comparison/headline-text'
import { useIsAwaitingHealthData } from '@/hooks/use-report'
import { CoverageCard } from './coverage-card'
import { EarlierWeeksSection } from './earlier-weeks-section'
import { EvidenceNote } from './evidence-note'
import { MetricCard } from './metric-card'

function ProfileBanner(): ReactNode {
  return (
    <Banner
      icon={Users}
      tone="secondary"
      title="See where you sit among peers"
      message="Add your birth year and sex to compare your numbers with published figures for people like you."
      actions={[{ label: 'Complete your profile', onPress: () => router.navigate('/settings/profile') }]}
    />
  )
}

export function ReportContent({ report }: { report: Report }): ReactNode {
  const isAwaitingHealthData = useIsAwaitingHealthData(report)
  if (isAwaitingHealthData)
    return <LoadingView message="Reading your health data…" />

  const { title, detail } = describeHeadline(report)
  const hasHealthData = report.metrics.some(({ source }) => source !== null)
  return (
    <>
      <Column gap="sm">
        <AppText role="heading" variant="title">{title}</AppText>
        <AppText variant="small" color="secondary">{detail}</AppText>
      </Column>
      <HealthBanner />
      {report.metrics.map(comparison => <MetricCard key={comparison.metric} comparison={comparison} hasOtherMetrics={hasHealthData} />)}
      {report.metrics.some(({ peer }) => peer?.status === 'incomplete_profile') && <ProfileBanner />}
      <EarlierWeeksSection headline={report.headline} />
      <CoverageCard report={report} />
      <EvidenceNote />
    </>
  )
}
