import { expect } from '@playwright/test'
import { clickButton, clickTab, getVisibleText, openApp, test } from '../helpers/browser'

async function completeOnboarding(page, protocolName) {
  await openApp(page)
  await clickButton(page, 'Get started')
  await page.getByLabel('Birth year').fill('1991')
  await page.getByLabel('Sex').selectOption('female')
  await clickButton(page, 'Continue')
  await expect(getVisibleText(page, 'Your health data')).toBeVisible()
  await clickButton(page, 'Continue')
  await clickButton(page, 'I understand')
  await page.getByRole('radio', { name: new RegExp(`^${protocolName}`) }).click()
  await clickButton(page, `Start ${protocolName}`)
}

for (const [protocolName, expectedProgress] of [
  ['Laukkanen', '1 of 4 sessions, 20 of 80 minutes'],
  ['Søberg contrast', /19 of 57/],
  ['Japanese totonou', '1 of 2 sessions, 30 of 60 minutes'],
  ['Beginner ramp', '1 of 2 sessions, 10 of 20 minutes'],
]) {
  test(`goes from install to a report with ${protocolName}`, async ({ page }) => {
    await completeOnboarding(page, protocolName)
    await expect(getVisibleText(page, 'Go hot')).toBeVisible()

    await clickTab(page, 'Log')
    await clickButton(page, 'Add past session')
    await clickButton(page, 'Save')
    await clickTab(page, 'Today')
    await expect(getVisibleText(page, expectedProgress)).toBeVisible()

    await clickTab(page, 'Results')
    await clickButton(page, /^Subscribe/)
    await clickButton(page, 'Open full report')
    await expect(getVisibleText(page, 'Not enough weeks yet.')).toBeVisible()
  })
}
