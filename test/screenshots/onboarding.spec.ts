import { expect } from '@playwright/test'
import { clickButton, getVisibleText, openApp, test } from '../helpers/browser'
import { captureScreen } from '../helpers/capture-screen'

test('onboarding', async ({ page }) => {
  await openApp(page)
  await expect(getVisibleText(page, 'Get started')).toBeVisible()
  await captureScreen(page, 'onboarding-welcome', { isMainScreen: true })
  await clickButton(page, 'Get started')
  await captureScreen(page, 'onboarding-profile')
  await page.getByLabel('Birth year').fill('91')
  await clickButton(page, 'Continue')
  await captureScreen(page, 'onboarding-profile-invalid', { isMainScreen: true })
  await page.getByLabel('Birth year').fill('1991')
  await clickButton(page, 'Continue')
  await captureScreen(page, 'onboarding-health')
  await clickButton(page, 'Continue')
  await captureScreen(page, 'onboarding-safety')
  await clickButton(page, 'I understand')
  await captureScreen(page, 'onboarding-protocol', { isMainScreen: true })
})
