import type { IconComponent } from '@/components/ui/icon'
import type { BillingResult } from '@/hooks/queries/use-billing-request'
import type { Tone } from '@/theme'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Info from 'lucide-react-native/icons/info'
import WifiOff from 'lucide-react-native/icons/wifi-off'

export interface BillingNoticeContent {
  icon: IconComponent
  tone: Tone
  title: string
  message: string
}

const SUCCESS = { icon: CircleCheck, tone: 'success' } as const
const NEUTRAL = { icon: Info, tone: 'secondary' } as const
const WAITING = { icon: Hourglass, tone: 'warning' } as const
const REFUSED = { icon: CircleAlert, tone: 'danger' } as const

export function getBillingNotice(result: BillingResult, storeName: string): BillingNoticeContent {
  const notices: Record<BillingResult, BillingNoticeContent> = {
    purchased: { ...SUCCESS, title: 'You’re subscribed', message: 'Results are open.' },
    restored: { ...SUCCESS, title: 'Subscription restored', message: 'Results are open.' },
    cancelled: { ...NEUTRAL, title: 'Cancelled', message: 'You haven’t been charged.' },
    nothing_to_restore: { ...NEUTRAL, title: 'Nothing to restore', message: `We found no active subscription. Check that you’re signed in to ${storeName} with the account you paid with.` },
    pending: { ...WAITING, title: 'Waiting for approval', message: `Results will open as soon as ${storeName} confirms your payment.` },
    overdue: { ...WAITING, title: 'This is taking a while', message: `We haven’t heard from ${storeName} yet. If you’re in the middle of paying, carry on: Results will open once it’s confirmed.` },
    timeout: { ...WAITING, title: 'This is taking too long', message: `We didn’t hear back from ${storeName}. Check your connection and try again.` },
    unreachable: { icon: WifiOff, tone: 'warning', title: 'No connection', message: `We can’t reach ${storeName}. Check your connection and try again.` },
    payment_declined: { ...REFUSED, title: 'Payment declined', message: `Check your payment method in ${storeName} and try again.` },
    not_allowed: { ...REFUSED, title: 'Purchases aren’t available', message: `Check that you’re signed in to ${storeName} and that this phone allows purchases.` },
    plan_unavailable: { ...REFUSED, title: 'Not on sale', message: `This subscription isn’t available from ${storeName} for your account right now. Try again later.` },
    unverified: { ...REFUSED, title: 'Purchase not confirmed', message: `Check your subscriptions in ${storeName}. If Afterheat is listed, tap Restore purchases.` },
    store_error: { ...REFUSED, title: 'That didn’t go through', message: `Something went wrong at ${storeName}. Try again in a moment.` },
  }
  return notices[result]
}
