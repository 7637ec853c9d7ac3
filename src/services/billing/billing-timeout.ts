import { MS_PER_SECOND } from '@/domain/dates'
import { BillingError } from './billing-error'

export const BILLING_TIMEOUT_MS = 15 * MS_PER_SECOND

/** Settles as `request` does, or rejects with the code `timeout`. The request itself is never cancelled. */
export function limitDuration<Value>(request: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(new BillingError('timeout')), BILLING_TIMEOUT_MS)
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId))
  })
}
