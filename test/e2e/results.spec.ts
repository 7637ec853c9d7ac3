import { expect } from '@playwright/test'
import { clickButton, clickTab, getVisibleText, openApp, test } from '../helpers/browser'

test('one target week and one off week need more data and show no trend line', async ({ page }) => {
  await openApp(page, { scenario: 'thin' })
  await clickTab(page, 'Results')
  await clickButton(page, 'Open full report')
  await expect(page.getByRole('button', { name: /^(HRV|Resting heart rate|Sleep): Needs more data$/ })).toHaveCount(3)
  await expect(page.getByText('Not enough weeks yet.')).toHaveCount(3)
  await expect(page.getByRole('img', { name: /chart/ })).toHaveCount(0)
})

test('the chart ends its animation with the last week in view', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/report/2027-01-04' })
  await expect(page.getByRole('progressbar')).toHaveCount(0)
  await expect(page.getByTestId('hrv-trend-plot').locator('circle').last()).toBeInViewport({ ratio: 1 })
})

test('dragging across the chart reads out the week under the pointer', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/report/2027-01-04' })
  await expect(getVisibleText(page, /Your HRV runs higher/)).toBeVisible()
  await expect(page.getByRole('progressbar')).toHaveCount(0)
  const plot = page.getByTestId('hrv-trend-plot')
  await plot.hover({ position: { x: 40, y: 60 } })
  await page.mouse.down()
  await expect(getVisibleText(page, /^Week of Nov 16/)).toBeVisible()
  await plot.hover({ position: { x: 310, y: 60 } })
  await expect(getVisibleText(page, /^Week of Jan 4/)).toBeVisible()
})
