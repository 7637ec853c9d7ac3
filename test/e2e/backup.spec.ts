import type { Page } from '@playwright/test'
import { expect } from '@playwright/test'
import { clickButton, clickTab, getVisibleText, openApp } from '../helpers/browser'
import { signIn, test } from '../helpers/browser-backend'

const getSessionRow = (page: Page) => page.getByRole('button', { name: /Wednesday 13/ })
const getWeekTotal = (page: Page) => getVisibleText(page, /^\d of 4 sessions · \d+ min$/)
const readWeekTotal = async (page: Page) => await getWeekTotal(page).textContent() ?? ''

async function backUpNow(page: Page) {
  await clickTab(page, 'Settings')
  await clickButton(page, /Account and backup/)
  await Promise.all([page.waitForResponse('**/sync'), clickButton(page, 'Back up now')])
  await expect(page.getByRole('heading', { name: 'Backed up' })).toBeVisible()
  await page.goBack()
  await clickTab(page, 'Log')
}

test.beforeEach(async ({ page, backend }) => {
  await openApp(page, { scenario: 'effect', path: '/settings', apiUrl: backend.url })
  await clickButton(page, /Sign in to back up/)
  await signIn(page, backend)
  await expect(getVisibleText(page, /^Backed up/)).toBeVisible()
})

test('an edit and then a delete reach a second device', async ({ page, browser, backend }) => {
  await clickTab(page, 'Log')
  await getSessionRow(page).click()
  await page.getByLabel('Hot, min').fill('47')
  await clickButton(page, 'Save')
  await expect(getSessionRow(page)).toContainText('47 min')
  const editedTotal = await readWeekTotal(page)
  await backUpNow(page)

  const secondPage = await (await browser.newContext()).newPage()
  await openApp(secondPage, { scenario: 'fresh', apiUrl: backend.url })
  await clickButton(secondPage, 'I already have an account')
  await signIn(secondPage, backend)
  await clickTab(secondPage, 'Log')
  await expect(getSessionRow(secondPage)).toContainText('47 min')
  await expect(getWeekTotal(secondPage)).toHaveText(editedTotal)

  await getSessionRow(page).click()
  await clickButton(page, 'Delete session')
  await expect(getWeekTotal(page)).not.toHaveText(editedTotal)
  const finalTotal = await readWeekTotal(page)
  await backUpNow(page)

  await backUpNow(secondPage)
  await expect(getWeekTotal(secondPage)).toHaveText(finalTotal)
  await expect(getSessionRow(secondPage)).toHaveCount(0)
  await secondPage.context().close()
})

test('a delete made offline is absent on a device that signs in after the reconnect', async ({ page, browser, backend }) => {
  await page.route(`${backend.url}/**`, route => route.abort())
  await clickTab(page, 'Log')
  await getSessionRow(page).click()
  await clickButton(page, 'Delete session')
  await expect(getSessionRow(page)).toHaveCount(0)
  const finalTotal = await readWeekTotal(page)
  await clickTab(page, 'Settings')
  await expect(getVisibleText(page, 'No connection · 1 change waiting')).toBeVisible()
  await page.unrouteAll()
  await expect(getVisibleText(page, /^Backed up/)).toBeVisible()

  const secondPage = await (await browser.newContext()).newPage()
  await openApp(secondPage, { scenario: 'fresh', apiUrl: backend.url })
  await clickButton(secondPage, 'I already have an account')
  await signIn(secondPage, backend)
  await clickTab(secondPage, 'Log')
  await expect(getWeekTotal(secondPage)).toHaveText(finalTotal)
  await expect(getSessionRow(secondPage)).toHaveCount(0)
  await secondPage.context().close()
})
