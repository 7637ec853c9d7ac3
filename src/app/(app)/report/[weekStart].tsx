import type { ReactNode } from 'react'
import { SubscriptionGate } from '@/components/paywall/subscription-gate'
import { ReportScreen } from '@/components/results/report-screen'

export default function ReportRoute(): ReactNode {
  return <SubscriptionGate><ReportScreen /></SubscriptionGate>
}
