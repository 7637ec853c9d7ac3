import { expect } from '@playwright/test'
import { clickButton, getVisibleText, openApp, test } from '../helpers/browser'
import { captureScreen } from '../helpers/capture-screen'

async function captureState(page, text, name, isMainScreen = false) {
  await expect(getVisibleText(page, text)).toBeVisible()
  await captureScreen(page, `timer-${name}`, { isMainScreen })
}

test('a Laukkanen session', async ({ page }) => {
  await openApp(page, { scenario: 'effect' })
  await clickButton(page, 'Start session')
  await page.getByRole('switch', { name: 'Cold plunge' }).click()
  await captureState(page, 'New session', 'setup', true)
  await clickButton(page, 'Start')
  await page.clock.fastForward('07:00')
  await clickButton(page, 'Minimize timer')
  await captureState(page, 'Hot · running', 'today', true)
  await page.clock.fastForward('13:00')
  await captureState(page, 'Time to step out', 'alarm', true)
  await clickButton(page, /Stop alarm/)
  await captureState(page, 'Ready when you are', 'waiting')
  await clickButton(page, 'Start cold')
  await page.clock.fastForward('02:00')
  await captureState(page, 'Out of the cold', 'alarm-cold')
  await clickButton(page, /Stop alarm/)
  await captureState(page, 'Session done', 'review', true)
  await clickButton(page, 'Discard session')
  await captureState(page, 'Discard this session?', 'discard')
})

test('a totonou session', async ({ page }) => {
  await openApp(page, { scenario: 'totonou', path: '/timer' })
  await captureState(page, 'Totonou · 3 sets', 'setup-totonou', true)
  await clickButton(page, 'Start')
  for (const nextKind of ['cold', 'rest', 'hot']) {
    await page.clock.fastForward('10:00')
    await clickButton(page, /Stop alarm/)
    await clickButton(page, `Start ${nextKind}`)
  }
  await page.clock.fastForward('03:34')
  await captureState(page, 'Set 2 of 3', 'running', true)
  await clickButton(page, 'Pause')
  await captureState(page, 'Paused', 'paused')
  await clickButton(page, 'Skip hot')
  await captureState(page, 'Skip this block?', 'skip')
})

test('setup on a Go gentle day', async ({ page }) => {
  await openApp(page, { scenario: 'gentle', path: '/timer' })
  await captureState(page, 'Today’s call is Go gentle', 'setup-gentle', true)
})

test('setup of a long session on a Skip day', async ({ page }) => {
  await openApp(page, { scenario: 'skip', path: '/timer' })
  for (let index = 0; index < 11; index++)
    await clickButton(page, 'Increase hot')
  await captureState(page, 'Today’s call is Skip', 'setup-skip')
})

test('setup before the permission prompt', async ({ page }) => {
  await openApp(page, { scenario: 'soberg', path: '/timer', notifications: 'undetermined' })
  await captureState(page, 'your phone asks to allow alerts', 'setup-permission')
})

test('notifications denied', async ({ page }) => {
  await openApp(page, { scenario: 'ramp', path: '/timer', notifications: 'denied' })
  await clickButton(page, 'Start')
  await captureState(page, 'The alarm will only sound while the app is open', 'denied', true)
})

test('alarm sound', async ({ page }) => {
  await openApp(page, { scenario: 'effect', path: '/settings/alarm' })
  await page.getByRole('radio', { name: /Pulse/ }).click()
  await captureState(page, 'Playing…', 'sound')
})
