import { expect } from '@playwright/test'
import { getVisibleText, openApp, test } from '../helpers/browser'
import { captureScreen } from '../helpers/capture-screen'

test('empty log, offline', async ({ page, context }) => {
  await openApp(page, { scenario: 'first-night', path: '/log' })
  await expect(getVisibleText(page, 'Add past session')).toBeVisible()
  await context.setOffline(true)
  await expect(getVisibleText(page, /You’re offline/)).toBeVisible()
  await captureScreen(page, 'log-offline')
})

test('unreadable data', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('effect.app\\preferences', '{"version":'))
  await openApp(page, { scenario: 'effect' })
  await expect(getVisibleText(page, 'Save a copy')).toBeVisible()
  await captureScreen(page, 'unreadable-data')
})

test('unknown link', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/unknown' })
  await expect(getVisibleText(page, 'Nothing here')).toBeVisible()
  await captureScreen(page, 'not-found')
})
