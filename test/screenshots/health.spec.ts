import { expect } from '@playwright/test'
import { clickButton, getVisibleText, openApp, test } from '../helpers/browser'
import { captureScreen } from '../helpers/capture-screen'

const BANNER_TITLES = {
  slow: 'Reading your history',
  empty: 'No recent health data',
  partial: 'Some health data isn’t shared',
  unavailable: 'Health Connect isn’t installed',
  update_required: 'Health Connect needs an update',
  rate_limited: 'Reading is paused',
  failing: 'Couldn’t update from',
} as const

for (const [health, title] of Object.entries(BANNER_TITLES)) {
  test(`health banner and access screen: ${health}`, async ({ page }) => {
    await openApp(page, { scenario: 'effect', health })
    await expect(getVisibleText(page, title)).toBeVisible()
    await captureScreen(page, `health-banner-${health}`, { isMainScreen: health === 'empty' })
    await page.goto(`/settings/health?scenario=effect&health=${health}`)
    await expect(getVisibleText(page, title)).toBeVisible()
    await captureScreen(page, `health-access-${health}`)
  })
}

test('health access connected', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/settings/health' })
  await expect(getVisibleText(page, 'Reading from')).toBeVisible()
  await captureScreen(page, 'health-access', { isMainScreen: true, fullHeight: 1200 })
})

test('health access denied', async ({ page }) => {
  await openApp(page, { scenario: 'denied', path: '/settings/health' })
  await expect(getVisibleText(page, 'Health access is off')).toBeVisible()
  await captureScreen(page, 'health-access-denied')
})

test('ring', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/settings/ring' })
  await expect(getVisibleText(page, 'The ring comes first')).toBeVisible()
  await captureScreen(page, 'ring-connect', { isMainScreen: true })
  await clickButton(page, 'Connect Sample ring')
  await expect(getVisibleText(page, 'Today · Sample ring (RMSSD)')).toBeVisible()
  await captureScreen(page, 'ring-connected', { isMainScreen: true })
  await clickButton(page, 'Disconnect')
  await expect(getVisibleText(page, 'Disconnect and remove')).toBeVisible()
  await captureScreen(page, 'ring-disconnect')
})
