import { expect } from '@playwright/test'
import { clickButton, clickTab, getVisibleText, openApp } from '../helpers/browser'
import { signIn, test } from '../helpers/browser-backend'
import { chooseFile, exportData } from '../helpers/browser-files'
import { captureScreen } from '../helpers/capture-screen'

test('settings', async ({ page }) => {
  await openApp(page, { scenario: 'totonou', path: '/settings' })
  await expect(getVisibleText(page, 'Weekly target')).toBeVisible()
  await captureScreen(page, 'settings', { isMainScreen: true, fullHeight: 1900 })
  await clickButton(page, /^Weekly target/)
  await clickButton(page, 'Increase sessions')
  await captureScreen(page, 'settings-weekly-target', { isMainScreen: true })
  await clickButton(page, 'Save target')
  await clickButton(page, /^Profile/)
  await expect(page.getByLabel('Birth year')).toBeVisible()
  await captureScreen(page, 'settings-profile')
})

test('protocol change', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/settings/protocol' })
  await page.getByRole('radio', { name: /Søberg/ }).click()
  await captureScreen(page, 'settings-protocol')
  await clickButton(page, 'Switch to Søberg contrast')
  await expect(getVisibleText(page, 'After · Søberg contrast')).toBeVisible()
  await captureScreen(page, 'settings-protocol-confirm', { isMainScreen: true })
})

test('start date', async ({ page }) => {
  await openApp(page, { scenario: 'ramp', path: '/settings/start-date' })
  await expect(getVisibleText(page, 'First day')).toBeVisible()
  await captureScreen(page, 'settings-start-date', { isMainScreen: true })
  await clickButton(page, '3 months earlier')
  await expect(getVisibleText(page, 'Moves your ramp')).toBeVisible()
  await captureScreen(page, 'settings-start-date-ramp')
  await clickButton(page, 'Move start date')
  await expect(getVisibleText(page, 'Add past sessions')).toBeVisible()
  await captureScreen(page, 'settings-start-date-saved')
})

test('delete all data, then import', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/settings/delete-data' })
  await expect(getVisibleText(page, 'This phone isn’t backed up')).toBeVisible()
  await captureScreen(page, 'settings-delete', { isMainScreen: true })
  const file = await exportData(page, /^Export a copy first/)
  await clickButton(page, 'Delete all data')
  await captureScreen(page, 'settings-delete-confirm')
  await clickButton(page, 'Delete everything')

  await clickButton(page, 'Restore from an export file')
  await expect(page.getByText('Your data is deleted.')).toHaveCount(0)
  await expect(getVisibleText(page, 'You see it first')).toBeVisible()
  await captureScreen(page, 'import', { isMainScreen: true })
  await chooseFile(page, 'Choose file', { ...file, text: file.text.slice(0, 500) })
  await expect(getVisibleText(page, 'This file is cut off or damaged')).toBeVisible()
  await captureScreen(page, 'import-refused')
  await chooseFile(page, 'Choose another file', file)
  await expect(getVisibleText(page, 'What will change')).toBeVisible()
  await captureScreen(page, 'import-preview', { isMainScreen: true })
  await clickButton(page, 'Import')

  await expect(page.getByText('Your data is imported.')).toHaveCount(0)
  await clickTab(page, 'Settings')
  await clickButton(page, /^Import data/)
  await chooseFile(page, 'Choose file', file)
  await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible()
  await captureScreen(page, 'import-nothing-new')
})

test('delete all data while signed in', async ({ page, backend }) => {
  await openApp(page, { scenario: 'effect', path: '/settings', apiUrl: backend.url })
  await clickButton(page, /^Sign in to back up/)
  await signIn(page, backend)
  await clickButton(page, 'Delete all data')
  await expect(getVisibleText(page, 'Sign in again to get your sessions back.')).toBeVisible()
  await page.clock.fastForward('00:10')
  await captureScreen(page, 'settings-delete-signed-in')
  await page.route(`${backend.url}/**`, route => route.abort())
  await page.getByRole('radio', { name: /^Delete my backup/ }).click()
  await clickButton(page, 'Delete all data')
  await clickButton(page, 'Delete everything')
  await expect(getVisibleText(page, 'Nothing on this phone was deleted')).toBeVisible()
  await captureScreen(page, 'settings-delete-offline', { isMainScreen: true })
})

for (const [name, expectedText] of [['privacy', 'No tracking'], ['terms', 'No warranty'], ['safety', 'Ask a doctor first']]) {
  test(name, async ({ page }) => {
    await openApp(page, { scenario: 'effect', path: `/${name}` })
    await expect(getVisibleText(page, expectedText)).toBeVisible()
    await captureScreen(page, name)
  })
}
