import type { Page } from '@playwright/test'
import { expect } from '@playwright/test'
import { clickButton, clickTab, openApp, test } from '../helpers/browser'
import { chooseFile, exportData } from '../helpers/browser-files'

async function exportLogbook(page: Page) {
  const file = await exportData(page, /^Export data/)
  const { profile, enrollments, sessions } = JSON.parse(file.text)
  return { file, rows: { profile, enrollments, sessions } }
}

test('a file saved on Windows restores the log after all data is deleted', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/settings' })
  const { file, rows } = await exportLogbook(page)
  expect(rows.sessions.length).toBeGreaterThan(40)
  await clickButton(page, 'Delete all data')
  await expect(page).toHaveURL(/delete-data/)
  await clickButton(page, 'Delete all data')
  await clickButton(page, 'Delete everything')

  await clickButton(page, 'Restore from an export file')
  await chooseFile(page, 'Choose file', { ...file, text: `\uFEFF${file.text.replaceAll('\n', '\r\n')}` })
  await clickButton(page, 'Import')
  await clickTab(page, 'Settings')

  expect((await exportLogbook(page)).rows).toEqual(rows)
})
