import { expect } from '@playwright/test'
import { clickButton, clickTab, getVisibleText, openApp, test } from '../helpers/browser'

const SUBSCRIBE_BUTTON = /^Subscribe for/

test('an unpaid user gets the paywall, and the report after a sandbox purchase', async ({ page }) => {
  await openApp(page, { scenario: 'unpaid' })
  await clickTab(page, 'Results')
  await expect(getVisibleText(page, 'See what changes in your sauna weeks')).toBeVisible()

  await clickButton(page, SUBSCRIBE_BUTTON)
  await clickButton(page, /Jan 4 – 10/)

  await expect(getVisibleText(page, /observational/)).toBeVisible()
})

test('a subscription stays open after a restart without a connection to the store', async ({ page }) => {
  await openApp(page, { scenario: 'unpaid', path: '/results' })
  await clickButton(page, SUBSCRIBE_BUTTON)
  await expect(getVisibleText(page, /^So far/)).toBeVisible()

  await page.goto('/results?scenario=unpaid&billing=unreachable')

  await expect(getVisibleText(page, /^So far/)).toBeVisible()
})
