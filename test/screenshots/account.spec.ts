import { expect } from '@playwright/test'
import { clickButton, getVisibleText, openApp } from '../helpers/browser'
import { EMAIL, getCodeField, requestCode, signIn, test } from '../helpers/browser-backend'
import { captureScreen } from '../helpers/capture-screen'

const TOKEN_EXPIRY_MS = 91 * 24 * 60 * 60 * 1000

test('sign-in steps', async ({ page, backend }) => {
  await openApp(page, { scenario: 'fresh', apiUrl: backend.url })
  await clickButton(page, 'I already have an account')
  await expect(page.getByLabel('Email address')).toBeVisible()
  await captureScreen(page, 'sign-in-email', { isMainScreen: true })
  await page.getByLabel('Email address').fill('sauna@example')
  await clickButton(page, 'Send code')
  await expect(getVisibleText(page, 'Enter an email address')).toBeVisible()
  await captureScreen(page, 'sign-in-email-invalid')

  await requestCode(page)
  await getCodeField(page).fill('402')
  await captureScreen(page, 'sign-in-code', { isMainScreen: true })
  await getCodeField(page).fill(backend.readLatestCode(EMAIL) === '000000' ? '111111' : '000000')
  await expect(getVisibleText(page, /wrong or has expired/)).toBeVisible()
  await captureScreen(page, 'sign-in-code-wrong')

  await page.route('**/sync', () => {})
  await getCodeField(page).fill(backend.readLatestCode(EMAIL))
  await expect(getVisibleText(page, 'Restoring your backup…')).toBeVisible()
  await captureScreen(page, 'sign-in-restoring')
})

test('restore outcomes', async ({ page, backend }) => {
  await openApp(page, { scenario: 'fresh', apiUrl: backend.url })
  await clickButton(page, 'I already have an account')
  await page.route('**/sync', route => route.abort())
  await signIn(page, backend)
  await expect(getVisibleText(page, /not restored yet/)).toBeVisible()
  await captureScreen(page, 'sign-in-restore-failed')
  await page.unrouteAll()
  await page.clock.fastForward('05:00')
  await expect(getVisibleText(page, 'No backup yet')).toBeVisible()
  await captureScreen(page, 'sign-in-no-backup')
})

test('account states', async ({ page, backend }) => {
  await openApp(page, { scenario: 'effect', path: '/settings/account', apiUrl: backend.url })
  await expect(getVisibleText(page, 'Backup is off')).toBeVisible()
  await captureScreen(page, 'account-signed-out')
  await clickButton(page, 'Sign in')
  await signIn(page, backend)
  await expect(getVisibleText(page, 'Backed up')).toBeVisible()
  await page.clock.fastForward('00:10')
  await captureScreen(page, 'account', { isMainScreen: true })

  await page.route(`${backend.url}/**`, route => route.abort())
  await clickButton(page, 'Back up now')
  await expect(getVisibleText(page, 'No connection')).toBeVisible()
  await captureScreen(page, 'account-offline')
  await clickButton(page, 'Delete account')
  await clickButton(page, 'Delete account and backup')
  await expect(getVisibleText(page, 'Check your internet')).toBeVisible()
  await captureScreen(page, 'account-delete', { isMainScreen: true })
  await clickButton(page, 'Cancel')

  backend.advanceClock(TOKEN_EXPIRY_MS)
  await page.unrouteAll()
  await page.clock.fastForward('05:00')
  await expect(page.getByLabel('Email address')).toBeVisible()
  await captureScreen(page, 'sign-in-expired')
  await page.goBack()
  await expect(getVisibleText(page, 'Sign in again')).toBeVisible()
  await captureScreen(page, 'account-expired')

  await clickButton(page, 'Sign out')
  await expect(getVisibleText(page, 'Sign out?')).toBeVisible()
  await captureScreen(page, 'account-sign-out')
  await clickButton(page, 'Sign out of this phone')
  await clickButton(page, 'Sign in')
  await signIn(page, backend, 'a.rather.long.address.for.a.small.phone@example.com')
  await expect(getVisibleText(page, 'Add this phone’s logs?')).toBeVisible()
  await captureScreen(page, 'sign-in-merge', { isMainScreen: true })
})
