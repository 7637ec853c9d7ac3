import type { RenderAppOptions } from '../helpers/render-app'
import { screen } from 'expo-router/testing-library'
import { PRODUCT_IDS } from '@/domain/billing/plans'
import { listDates, MS_PER_DAY, MS_PER_MINUTE, toInstant } from '@/domain/dates'
import { BILLING_TIMEOUT_MS } from '@/services/billing/billing-timeout'
import { APPROVAL_DELAY_MS, createSandboxBilling, SANDBOX_DELAY_MS, SLOW_DELAY_MS } from '../../dev/fakes/sandbox-billing'
import { createEnrollment, createLogbook, createSession } from '../factories/records'
import { createMorningSamples } from '../factories/samples'
import { createMemoryStorage } from '../fakes/memory-storage'
import { DEFAULT_NOW, renderApp } from '../helpers/render-app'
import { advanceTime, openTab, press, setAppState } from '../helpers/user-actions'

const PAYWALL_HEADING = 'See what changes in your sauna weeks'
const SUBSCRIBE_BUTTON = /^Subscribe for/
const NOW_MS = new Date(DEFAULT_NOW).getTime()

/** React Query notifies its observers from a timeout of 0 ms, which a fake clock runs 1 ms later. */
const NOTIFY_DELAY_MS = 5

function renderResults(options: RenderAppOptions = {}) {
  const logbook = createLogbook({ enrollments: [createEnrollment({ startDate: '2027-01-04' })], sessions: [createSession('2027-01-05T18:00')] })
  return renderApp({ url: '/results', logbook, ...options })
}

/** Starts offline with a cached entitlement. */
function renderOfflineSubscriber(expiresAtMs: number) {
  const data = { active: true, productId: PRODUCT_IDS.month, expiresAt: toInstant(expiresAtMs) }
  return renderResults({ billingMode: 'unreachable', services: { storage: createMemoryStorage({ entitlement: JSON.stringify({ version: 1, data }) }) } })
}

async function pressAndWait(name: string | RegExp, durationMs = SANDBOX_DELAY_MS) {
  await press(name)
  await advanceTime(durationMs + NOTIFY_DELAY_MS)
}

function expectLocked() {
  expect(screen.getByText(PAYWALL_HEADING)).toBeOnTheScreen()
  expect(screen.queryByText(/^So far/)).toBeNull()
}

function expectUnlocked() {
  expect(screen.getByText(/^So far/)).toBeOnTheScreen()
  expect(screen.queryByText(PAYWALL_HEADING)).toBeNull()
}

describe('an unpaid user', () => {
  it('gets the paywall on the Results tab', async () => {
    await renderResults({ url: '/log' })
    await openTab('Results')
    expectLocked()
  })

  it('gets the paywall on a deep link to a report', async () => {
    await renderResults({ url: '/report/2027-01-04' })
    expectLocked()
  })

  it.each([['Terms', '/terms'], ['Privacy', '/privacy']])('can open %s', async (name, pathname) => {
    const app = await renderResults()
    await press(name, 'link')
    expect(app.getPathname()).toBe(pathname)
  })

  it('sees a preview that is marked as an example', async () => {
    await renderResults()
    expect(screen.getByText('Example, not your data')).toBeOnTheScreen()
  })

  it('sees how many of their own days count', async () => {
    await renderResults({ samples: listDates('2027-01-04', '2027-01-10').flatMap(date => createMorningSamples(date)) })
    expect(screen.getByText('5 of 14')).toBeOnTheScreen()
  })

  it('reads the renewal terms of the selected plan', async () => {
    await renderResults()
    await press(/Monthly/, 'radio')
    expect(screen.getByText(/^Renews automatically at \$4\.99 a month\./)).toBeOnTheScreen()
  })
})

describe('a purchase', () => {
  it('opens Results', async () => {
    await renderResults()
    await pressAndWait(SUBSCRIBE_BUTTON)
    expectUnlocked()
  })

  it('opens the report that a deep link asked for', async () => {
    await renderResults({ url: '/report/2027-01-04' })
    await pressAndWait(SUBSCRIBE_BUTTON)
    expect(screen.getByText(/observational/)).toBeOnTheScreen()
    expect(screen.queryByText(PAYWALL_HEADING)).toBeNull()
  })

  it('buys the selected plan', async () => {
    const app = await renderResults()
    await press(/Monthly/, 'radio')
    await pressAndWait(SUBSCRIBE_BUTTON)
    expect(app.stores.entitlement.getState().entitlement).toMatchObject({ productId: PRODUCT_IDS.month })
  })

  it.each([
    ['refused', 'Payment declined'],
    ['cancelled', 'You haven’t been charged.'],
    ['pending', 'Waiting for approval'],
  ] as const)('that is %s stays locked and says "%s"', async (billingMode, text) => {
    await renderResults({ billingMode })
    await pressAndWait(SUBSCRIBE_BUTTON)
    expect(screen.getByText(text)).toBeOnTheScreen()
    expectLocked()
  })

  it('that is pending opens Results on approval', async () => {
    await renderResults({ billingMode: 'pending' })
    await pressAndWait(SUBSCRIBE_BUTTON, SANDBOX_DELAY_MS + APPROVAL_DELAY_MS)
    expectUnlocked()
  })
})

describe('a slow purchase', () => {
  async function startSlowPurchase() {
    await renderResults({ billingMode: 'slow' })
    await pressAndWait(SUBSCRIBE_BUTTON, 0)
  }

  it('keeps the button busy and disabled before the timeout', async () => {
    await startSlowPurchase()
    await advanceTime(BILLING_TIMEOUT_MS - 100)
    expect(screen.getByRole('button', { name: SUBSCRIBE_BUTTON, busy: true })).toBeDisabled()
  })

  it('ends the spinner at the timeout', async () => {
    await startSlowPurchase()
    await advanceTime(BILLING_TIMEOUT_MS)
    expect(screen.getByText('This is taking a while')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: SUBSCRIBE_BUTTON, busy: false })).toBeEnabled()
  })

  it('opens Results when it succeeds after the timeout', async () => {
    await startSlowPurchase()
    await advanceTime(SLOW_DELAY_MS)
    expectUnlocked()
  })
})

describe('the plans', () => {
  it('show a spinner while they load', async () => {
    await renderResults({ billingMode: 'slow-plans' })
    expect(screen.getByText('Loading plans…')).toBeOnTheScreen()
  })

  it('time out after 15 s', async () => {
    await renderResults({ billingMode: 'slow-plans' })
    await advanceTime(15_000)
    expect(screen.getByText('This is taking too long')).toBeOnTheScreen()
  })

  it('show "No connection" when the store is unreachable', async () => {
    await renderResults({ billingMode: 'unreachable' })
    expect(screen.getByText('No connection')).toBeOnTheScreen()
    expectLocked()
  })

  it('load again when the tab is reopened after a failure', async () => {
    const app = await renderResults({ billingMode: 'unreachable' })
    await openTab('Log')
    Object.assign(app.services.billing, createSandboxBilling({ storage: createMemoryStorage() }))
    await openTab('Results')
    await advanceTime(SANDBOX_DELAY_MS + NOTIFY_DELAY_MS)
    expect(screen.getByRole('button', { name: SUBSCRIBE_BUTTON })).toBeOnTheScreen()
  })

  it('load on a retry', async () => {
    const app = await renderResults({ billingMode: 'unreachable' })
    Object.assign(app.services.billing, createSandboxBilling({ storage: createMemoryStorage() }))
    await pressAndWait('Try again')
    expect(screen.getByRole('button', { name: SUBSCRIBE_BUTTON })).toBeOnTheScreen()
  })
})

describe('restore', () => {
  it('says when there is nothing to restore', async () => {
    await renderResults()
    await pressAndWait('Restore purchases')
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen()
  })

  it('opens Results for a subscription bought on another phone', async () => {
    const storeAccount = createMemoryStorage()
    await renderResults({ services: { billing: createSandboxBilling({ storage: storeAccount }) } })
    void createSandboxBilling({ storage: storeAccount }).purchasePlan(PRODUCT_IDS.year)
    await advanceTime(SANDBOX_DELAY_MS)
    await pressAndWait('Restore purchases')
    expectUnlocked()
  })
})

describe('a cached entitlement', () => {
  it('opens Results offline', async () => {
    await renderOfflineSubscriber(NOW_MS + MS_PER_MINUTE)
    expectUnlocked()
  })

  it('locks at expiresAt while the app stays open', async () => {
    await renderOfflineSubscriber(NOW_MS + MS_PER_MINUTE)
    await advanceTime(MS_PER_MINUTE)
    expectLocked()
  })

  it('locks on foreground when it expired in the background', async () => {
    await renderOfflineSubscriber(NOW_MS + 30 * MS_PER_DAY)
    await setAppState('background')
    jest.setSystemTime(NOW_MS + 30 * MS_PER_DAY)
    await setAppState('active')
    expectLocked()
  })

  it('locks when the store revokes it', async () => {
    const app = await renderResults({ isSubscribed: true })
    void app.services.billing.openSubscriptionManagement()
    await advanceTime(0)
    expectLocked()
  })
})

describe('the Settings rows', () => {
  it('lead an unpaid user to the paywall', async () => {
    await renderResults({ url: '/settings' })
    await press(/Free plan/)
    expectLocked()
  })

  it('name a subscriber’s plan', async () => {
    await renderResults({ url: '/settings', isSubscribed: true })
    expect(screen.getByText('Yearly plan')).toBeOnTheScreen()
  })

  it('open the store’s subscription page', async () => {
    const app = await renderResults({ url: '/settings', isSubscribed: true })
    const openSubscriptionManagement = jest.spyOn(app.services.billing, 'openSubscriptionManagement')
    await press(/Manage subscription/)
    expect(openSubscriptionManagement).toHaveBeenCalledTimes(1)
  })

  it('report the result of a restore', async () => {
    await renderResults({ url: '/settings', billingMode: 'unreachable' })
    await pressAndWait('Restore purchases')
    expect(screen.getByText(/^No connection\. We can’t reach/)).toBeOnTheScreen()
  })
})
