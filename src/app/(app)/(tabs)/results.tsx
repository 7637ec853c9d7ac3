import type { ReactNode } from 'react'
import { SubscriptionGate } from '@/components/paywall/subscription-gate'
import { ResultsScreen } from '@/components/results/results-screen'

export default function ResultsRoute(): ReactNode {
  return <SubscriptionGate isTab><ResultsScreen /></SubscriptionGate>
}
