import { expect } from '@playwright/test'
import { clickButton, getVisibleText, openApp, test } from '../helpers/browser'
import { captureScreen } from '../helpers/capture-screen'

const SUBSCRIBE_BUTTON = /^Subscribe for/

test('paywall with enough data', async ({ page }) => {
  await openApp(page, { scenario: 'unpaid', path: '/results' })
  await expect(page.getByRole('button', { name: SUBSCRIBE_BUTTON })).toBeInViewport()
  await captureScreen(page, 'paywall', { isMainScreen: true, fullHeight: 1600 })
})

test('paywall without health data, on a deep link', async ({ page }) => {
  await openApp(page, { scenario: 'denied', path: '/report/2027-01-04' })
  await expect(page.getByRole('button', { name: SUBSCRIBE_BUTTON })).toBeVisible()
  await captureScreen(page, 'paywall-deep-link', { fullHeight: 1600 })
})

test('paywall while the plans load and time out', async ({ page }) => {
  await openApp(page, { scenario: 'unpaid', billing: 'slow-plans', path: '/results' })
  await expect(getVisibleText(page, 'Loading plans…')).toBeVisible()
  await captureScreen(page, 'paywall-loading')
  await page.clock.fastForward(15_000)
  await expect(getVisibleText(page, 'This is taking too long')).toBeVisible()
  await captureScreen(page, 'paywall-timeout')
})

test('paywall without a connection', async ({ page }) => {
  await openApp(page, { scenario: 'unpaid', billing: 'unreachable', path: '/results' })
  await expect(getVisibleText(page, 'No connection')).toBeVisible()
  await captureScreen(page, 'paywall-unreachable')
})

test('paywall during a slow purchase', async ({ page }) => {
  await openApp(page, { scenario: 'unpaid', billing: 'slow', path: '/results' })
  await clickButton(page, SUBSCRIBE_BUTTON)
  await expect(page.getByRole('button', { name: SUBSCRIBE_BUTTON })).toBeDisabled()
  await captureScreen(page, 'paywall-purchasing')
})

test('paywall after the purchase timeout', async ({ page }) => {
  await openApp(page, { scenario: 'unpaid', billing: 'slow', path: '/results' })
  await clickButton(page, SUBSCRIBE_BUTTON)
  await expect(page.getByRole('button', { name: SUBSCRIBE_BUTTON })).toBeDisabled()
  await page.clock.fastForward(15_000)
  await expect(getVisibleText(page, 'This is taking a while')).toBeVisible()
  // The purchase succeeds 5 s later, so there is time for one picture only.
  await page.screenshot({ path: 'screenshots/paywall-overdue-light.png' })
})

for (const [billing, title] of [['refused', 'Payment declined'], ['pending', 'Waiting for approval'], ['cancelled', 'Cancelled']] as const) {
  test(`paywall after a ${billing} purchase`, async ({ page }) => {
    await openApp(page, { scenario: 'unpaid', billing, path: '/results' })
    await clickButton(page, SUBSCRIBE_BUTTON)
    await expect(getVisibleText(page, title)).toBeVisible()
    await captureScreen(page, `paywall-${billing}`)
  })
}

test('paywall with nothing to restore', async ({ page }) => {
  await openApp(page, { scenario: 'unpaid', path: '/results' })
  await clickButton(page, 'Restore purchases')
  await expect(getVisibleText(page, 'Nothing to restore')).toBeVisible()
  await captureScreen(page, 'paywall-nothing-to-restore', { isMainScreen: true })
})

test('subscription rows in Settings', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/settings' })
  await clickButton(page, 'Restore purchases')
  await expect(getVisibleText(page, /Subscription restored/)).toBeVisible()
  await captureScreen(page, 'subscription-settings')
})
