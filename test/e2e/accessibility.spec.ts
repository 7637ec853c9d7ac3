import { expect } from '@playwright/test'
import { getVisibleText, openApp, test } from '../helpers/browser'
import { listSeriousViolations } from '../helpers/capture-screen'

// `npm run screenshots` runs axe on every state. This covers the main screens in `npm test`.
for (const [scenario, path, expectedText] of [
  ['fresh', '/', 'Get started'],
  ['effect', '/today', 'Go hot'],
  ['effect', '/timer', 'Temperature'],
  ['effect', '/log', 'This week'],
  ['effect', '/session/new', 'Start time'],
  ['effect', '/results', 'So far'],
  ['effect', '/report/so-far', 'Signal probable'],
  ['unpaid', '/results', 'Restore purchases'],
  ['effect', '/settings', 'Delete all data'],
]) {
  test(`${path} has no serious axe finding in the ${scenario} scenario`, async ({ page }) => {
    await openApp(page, { scenario, path })
    await expect(getVisibleText(page, expectedText)).toBeVisible()
    expect(await listSeriousViolations(page)).toEqual([])
  })
}
