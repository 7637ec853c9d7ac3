import { expect } from '@playwright/test'
import { clickButton, getVisibleText, openApp, test } from '../helpers/browser'
import { captureScreen } from '../helpers/capture-screen'

test('empty log, online and offline', async ({ page, context }) => {
  await openApp(page, { scenario: 'first-night', path: '/log' })
  for (const sessionName of [/Wednesday 13/, /Monday 11/]) {
    await clickButton(page, sessionName)
    await clickButton(page, 'Delete session')
  }
  await expect(getVisibleText(page, 'No sessions yet')).toBeVisible()
  await page.clock.fastForward('00:15')
  await captureScreen(page, 'log-empty')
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
