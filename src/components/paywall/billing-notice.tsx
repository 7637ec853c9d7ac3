import type { ReactNode } from 'react'
import type { BannerAction } from '@/components/ui/banner'
import type { BillingResult } from '@/hooks/queries/use-billing-request'
import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { useServices } from '@/hooks/use-app-context'
import { getBillingNotice } from './get-billing-notice'

export function BillingNotice({ result, actions }: { result: BillingResult, actions?: BannerAction[] }): ReactNode {
  const { billing } = useServices()
  const { icon, tone, title, message } = getBillingNotice(result, billing.storeName)

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`)
  }, [title, message])

  return <Banner icon={icon} tone={tone} title={title} message={message} actions={actions} />
}
