import { expect } from '@playwright/test'
import { clickButton, clickTab, getVisibleText, openApp, test } from '../helpers/browser'

const BLOCK_DURATIONS = { hot: '10:00', cold: '01:00', rest: '08:00' }

async function finishBlock(page, duration) {
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible()
  await page.clock.fastForward(duration)
  await clickButton(page, /Stop alarm/)
}

async function runBlocks(page, kinds) {
  for (const kind of kinds) {
    await clickButton(page, `Start ${kind}`)
    await finishBlock(page, BLOCK_DURATIONS[kind])
  }
}

test('a totonou session continues through a reload and is saved whole', async ({ page }) => {
  await openApp(page, { scenario: 'totonou' })
  await clickButton(page, 'Start session')
  await clickButton(page, 'Start')
  await finishBlock(page, BLOCK_DURATIONS.hot)
  await runBlocks(page, ['cold', 'rest'])

  await clickButton(page, 'Start hot')
  await page.clock.fastForward('04:00')
  await page.reload()
  await expect(getVisibleText(page, 'Set 2 of 3')).toBeVisible()
  await expect(page.getByRole('timer')).toHaveText(/^5:\d\d$/)
  await finishBlock(page, '06:00')
  await runBlocks(page, ['cold', 'rest', 'hot', 'cold', 'rest'])

  await expect(page.getByLabel('Rest, min')).toHaveValue('24')
  await clickButton(page, 'Save session')
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible()
  await clickTab(page, 'Log')
  await expect(page.getByRole('button', { name: /Thursday 14/ })).toHaveText(/3 sets.*30 min.*3 min cold/)
})
