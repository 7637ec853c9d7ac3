import { expect } from '@playwright/test'
import { clickButton, clickTab, getVisibleText, openApp, test } from '../helpers/browser'
import { captureScreen } from '../helpers/capture-screen'

const HRV_HEADLINE = /Your HRV runs higher/

test('list and report with an effect', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/results' })
  await expect(getVisibleText(page, HRV_HEADLINE)).toBeVisible()
  await expect(page.getByRole('progressbar')).toHaveCount(0)
  await captureScreen(page, 'results', { isMainScreen: true, fullHeight: 1500 })
  await clickButton(page, /^Jan 4 – 10/)
  await captureScreen(page, 'report', { isMainScreen: true, fullHeight: 2300 })
  await page.getByTestId('hrv-trend-plot').click()
  await expect(getVisibleText(page, /^Week of/)).toBeVisible()
  await captureScreen(page, 'report-readout', { isMainScreen: true })
  await clickButton(page, 'HRV: Signal probable')
  await captureScreen(page, 'report-label')
  await clickButton(page, 'Close')
  await clickButton(page, /^HRV: .*percentile/)
  await captureScreen(page, 'report-peers', { isMainScreen: true })
})

test('list and report with thin data', async ({ page }) => {
  await openApp(page, { scenario: 'thin', path: '/results' })
  await expect(getVisibleText(page, 'Too early to tell.')).toBeVisible()
  await captureScreen(page, 'results-thin', { fullHeight: 1300 })
  await clickButton(page, 'Open full report')
  await expect(getVisibleText(page, 'Not enough weeks yet.')).toBeVisible()
  await captureScreen(page, 'report-thin', { isMainScreen: true, fullHeight: 2100 })
})

for (const { name, scenario, path, text } of [
  { name: 'report-no-hrv', scenario: 'no-hrv', path: '/report/so-far', text: /hasn’t written HRV/ },
  { name: 'report-never-missed', scenario: 'ramp', path: '/report/so-far', text: 'Every week so far is on target.' },
  { name: 'report-missing', scenario: 'thin', path: '/report/2020-01-06', text: 'No report for that week' },
  { name: 'results-ten-years', scenario: 'ten-years', path: '/results', text: HRV_HEADLINE },
] as const) {
  test(name, async ({ page }) => {
    await openApp(page, { scenario, path })
    await expect(getVisibleText(page, text)).toBeVisible()
    await captureScreen(page, name)
  })
}

test('list without health data', async ({ page }) => {
  await openApp(page, { scenario: 'denied', path: '/results' })
  await clickButton(page, /^Subscribe/)
  await expect(getVisibleText(page, 'No health data yet.')).toBeVisible()
  await captureScreen(page, 'results-no-health-data')
})

test('evidence', async ({ page }) => {
  await openApp(page, { scenario: 'denied', path: '/evidence' })
  await expect(getVisibleText(page, 'Laukkanen 2015')).toBeVisible()
  await captureScreen(page, 'evidence', { isMainScreen: true, fullHeight: 3200 })
})

test('chart with a gap', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/log' })
  for (const sessionName of [/Friday 18/, /Tuesday 15/]) {
    await clickButton(page, sessionName)
    await clickButton(page, 'Delete session')
  }
  await clickTab(page, 'Results')
  await clickButton(page, 'Open full report')
  await expect(page.getByRole('img', { name: /^HRV chart.*no sessions: No days count/ })).toBeVisible()
  await expect(page.getByRole('progressbar')).toHaveCount(0)
  await captureScreen(page, 'report-gap')
})

test('first week with a skipped profile', async ({ page }) => {
  await openApp(page)
  for (const name of ['Get started', 'Continue', 'Continue', 'I understand', 'Start Laukkanen'])
    await clickButton(page, name)
  await clickTab(page, 'Results')
  await clickButton(page, /^Subscribe/)
  await expect(getVisibleText(page, 'Your first week is under way.')).toBeVisible()
  await captureScreen(page, 'results-first-week')
  await clickButton(page, 'Open full report')
  await expect(getVisibleText(page, 'Complete your profile')).toBeVisible()
  await captureScreen(page, 'report-first-week', { fullHeight: 1800 })
})
