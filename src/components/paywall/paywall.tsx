import type { ReactNode } from 'react'
import { HealthBanner } from '@/components/health/health-banner'
import { AppText } from '@/components/ui/app-text'
import { useReportSoFar } from '@/hooks/use-report'
import { BenefitsCard } from './benefits-card'
import { DataProgressCard } from './data-progress-card'
import { ExampleCard } from './example-card'
import { PurchaseSection } from './purchase-section'

export function Paywall(): ReactNode {
  const report = useReportSoFar()
  return (
    <>
      <BenefitsCard />
      <PurchaseSection />
      {report && <DataProgressCard report={report} />}
      <HealthBanner />
      <ExampleCard />
      <AppText variant="small" color="secondary" align="center">The timer, your log, heat readiness and your sleep score stay free.</AppText>
    </>
  )
}
