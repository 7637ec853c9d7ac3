import { expect } from '@playwright/test'
import { clickButton, getVisibleText, openApp, test } from '../helpers/browser'
import { captureScreen } from '../helpers/capture-screen'

const FULL_HEIGHT = 1150

const STATES = [
  ['gentle', 'Go gentle'],
  ['skip', 'last night was short'],
  ['no-hrv', 'No data today'],
  ['no-stages', 'No stage data'],
  ['no-morning', 'Open your wearable’s app'],
  ['denied', 'Health access is off'],
  ['first-night', 'Provisional'],
  ['ten-years', 'Interruptions'],
  ['soberg', 'Your latest session ended on cold'],
  ['totonou', 'This week · Japanese totonou'],
  ['ramp', 'Week 2 of 3'],
] as const

async function waitForHistory(page) {
  await expect(getVisibleText(page, 'Heat readiness')).toBeVisible()
  await expect(page.getByText('Checking this morning’s data')).toBeHidden()
  await expect(page.getByRole('progressbar')).toBeHidden()
}

test('today and its explanations', async ({ page }) => {
  await openApp(page, { scenario: 'effect' })
  await expect(getVisibleText(page, 'Go hot')).toBeVisible()
  await waitForHistory(page)
  await captureScreen(page, 'today', { isMainScreen: true, fullHeight: FULL_HEIGHT })
  await clickButton(page, 'How the call is made')
  await expect(getVisibleText(page, 'Banked heat')).toBeVisible()
  await captureScreen(page, 'today-readiness-sheet')
  await clickButton(page, 'Close')
  await clickButton(page, 'How sleep is scored')
  await expect(getVisibleText(page, 'Five parts')).toBeVisible()
  await captureScreen(page, 'today-sleep-sheet', { isMainScreen: true })
})

for (const [scenario, expectedText] of STATES) {
  test(`today in the ${scenario} scenario`, async ({ page }) => {
    await openApp(page, { scenario })
    await expect(getVisibleText(page, expectedText)).toBeVisible()
    await waitForHistory(page)
    await captureScreen(page, `today-${scenario}`, { isMainScreen: true, fullHeight: FULL_HEIGHT })
  })
}

test('today with a session that does not count, on a small phone', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/session/new' })
  await page.getByLabel('Hot, min').fill('15')
  await clickButton(page, 'Save')
  await page.goto('/?scenario=effect')
  await expect(getVisibleText(page, 'so it does not count')).toBeVisible()
  await waitForHistory(page)
  await page.setViewportSize({ width: 320, height: FULL_HEIGHT })
  await page.screenshot({ path: 'screenshots/today-uncounted-narrow.png' })
})
