import type { PropsWithChildren, ReactNode } from 'react'
import { Screen } from '@/components/ui/screen'
import { TabScreen } from '@/components/ui/tab-screen'
import { useIsSubscribed } from '@/hooks/use-entitlement'
import { Paywall } from './paywall'

/** Renders the paywall in place of a paid screen, which then does not mount. `isTab` selects the paywall's container. */
export function SubscriptionGate({ isTab = false, children }: PropsWithChildren<{ isTab?: boolean }>): ReactNode {
  const isSubscribed = useIsSubscribed()
  if (isSubscribed)
    return children
  const Container = isTab ? TabScreen : Screen
  return <Container title="Results"><Paywall /></Container>
}
