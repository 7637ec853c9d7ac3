import type { ReactNode } from 'react'
import { AppText } from '@/components/ui/app-text'
import { BenefitsCard } from './benefits-card'
import { PurchaseSection } from './purchase-section'

export function Paywall(): ReactNode {
  return (
    <>
      <BenefitsCard />
      <PurchaseSection />
      <AppText variant="small" color="secondary" align="center">The timer, your log, heat readiness and your sleep score stay free.</AppText>
    </>
  )
}
