import type { ReactNode } from 'react'
import { router } from 'expo-router'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Lock from 'lucide-react-native/icons/lock'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useEffect } from 'react'
import { ActivityIndicator } from 'react-native'
import { ListRow } from '@/components/ui/list'
import { PRODUCT_IDS } from '@/domain/billing/plans'
import { useBillingRequest } from '@/hooks/queries/use-billing-request'
import { useServices } from '@/hooks/use-app-context'
import { useEntitlement } from '@/hooks/use-entitlement'
import { useTheme } from '@/hooks/use-theme'
import { showToast } from '@/lib/toast'
import { getBillingNotice } from './get-billing-notice'
import { PLAN_NAMES } from './plan-names'

function RestoreRow(): ReactNode {
  const { billing } = useServices()
  const { colors } = useTheme()
  const { restorePurchases, busyAction, result } = useBillingRequest()

  useEffect(() => {
    if (result === null || result === 'cancelled')
      return
    const { title, message } = getBillingNotice(result, billing.storeName)
    showToast({ message: `${title}. ${message}` })
  }, [result, billing])

  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchases"
      accessory={busyAction && <ActivityIndicator aria-label="Restoring" color={colors.secondary} />}
      disabled={busyAction !== null}
      onPress={restorePurchases}
    />
  )
}

export function SubscriptionSettingsRows(): ReactNode {
  const { billing } = useServices()
  const entitlement = useEntitlement(state => state.entitlement)

  function handleManage(): void {
    billing.openSubscriptionManagement().catch(() => showToast({ message: `We couldn’t open ${billing.storeName}. You can manage your subscription there.` }))
  }

  return (
    <>
      {entitlement.active
        ? (
            <>
              <ListRow icon={BadgeCheck} tone="success" title={`${PLAN_NAMES[entitlement.productId === PRODUCT_IDS.year ? 'year' : 'month']} plan`} value="Active" />
              <ListRow icon={CreditCard} title="Manage subscription" subtitle={`Opens ${billing.storeName}`} onPress={handleManage} />
            </>
          )
        : <ListRow icon={Lock} title="Free plan" subtitle="Subscribe to open Results" onPress={() => router.navigate('/results')} />}
      <RestoreRow />
    </>
  )
}
