import { expect } from '@playwright/test'
import { clickButton, getVisibleText, openApp, test } from '../helpers/browser'
import { captureScreen } from '../helpers/capture-screen'

test('log and session edit', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/log' })
  await expect(getVisibleText(page, 'Add past session')).toBeVisible()
  await captureScreen(page, 'log', { isMainScreen: true })
  await clickButton(page, /Wednesday 13/)
  await captureScreen(page, 'session-edit', { isMainScreen: true })
  await clickButton(page, 'Delete session')
  await captureScreen(page, 'log-undo')
})

test('add past session', async ({ page }) => {
  await openApp(page, { scenario: 'totonou', path: '/session/new' })
  await expect(getVisibleText(page, 'Save and add another')).toBeVisible()
  await captureScreen(page, 'session-add')
  await page.getByLabel('Hot, min').fill('600')
  await page.getByLabel('Start time').fill('23:00')
  await clickButton(page, 'Save')
  await captureScreen(page, 'session-add-invalid')
  await clickButton(page, 'Back')
  await captureScreen(page, 'session-discard')
})
