import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { MAX_IMPORT_BYTES } from '@/domain/transfer/export-format'
import { getLocalData } from '@/stores/transfer/get-local-data'
import { createLogbook } from '../factories/records'
import { createMorningSamples } from '../factories/samples'
import { createExportText, createUserData } from '../factories/user-data'
import { renderApp } from '../helpers/render-app'
import { advanceTime, openTab, press } from '../helpers/user-actions'

const userData = createUserData()
const exportText = createExportText(userData)

function getUserData(stores) {
  const { logbook: { profile, enrollments, sessions }, healthDays, theme } = getLocalData(stores)
  return { profile, enrollments, sessions, healthDays, theme }
}

async function chooseFile({ services }, text: string, buttonName = 'Choose file') {
  services.fileExchange.fileToPick = { name: 'afterheat-2027-01-10.json', text }
  await press(buttonName)
  await advanceTime(10)
}

async function openImport(options = {}) {
  const app = await renderApp({ logbook: createLogbook(), url: '/settings', ...options })
  await press(/^Import data/)
  return app
}

describe('export', () => {
  it('shares a dated file with the sessions and health values', async () => {
    const { services } = await renderApp({ logbook: createLogbook(userData), samples: createMorningSamples('2027-01-13'), url: '/settings' })
    await press(/^Export data/)
    const [{ name, text }] = services.fileExchange.sharedFiles
    expect(name).toBe('afterheat-2027-01-14.json')
    expect(JSON.parse(text)).toMatchObject({ sessions: userData.sessions, healthDays: { '2027-01-13': [{ sdnnMs: 60 }] } })
  })

  it('reports a failure', async () => {
    const { services } = await renderApp({ logbook: createLogbook(), url: '/settings' })
    services.fileExchange.error = new Error('Disk full')
    await press(/^Export data/)
    expect(screen.getByText(/Couldn’t export your data/)).toBeOnTheScreen()
  })
})

describe('import', () => {
  it('previews the file and changes nothing yet', async () => {
    const app = await openImport()
    const before = getUserData(app.stores)
    await chooseFile(app, exportText)
    expect(screen.getByText('2 sessions added')).toBeOnTheScreen()
    expect(screen.getByText('1 day of health values')).toBeOnTheScreen()
    expect(screen.getByText('You’ll be on Søberg contrast')).toBeOnTheScreen()
    expect(getUserData(app.stores)).toEqual(before)
  })

  it('says that the backup may remove added sessions on a phone that has one', async () => {
    await chooseFile(await openImport({ logbook: { ...createLogbook(), account: { userId: 'user', lastSyncAt: null } } }), exportText)
    expect(screen.getByText('Your next backup removes any that you deleted after this export')).toBeOnTheScreen()
  })

  it('replaces the answers of a fresh onboarding and returns to Settings', async () => {
    const app = await openImport()
    await chooseFile(app, exportText)
    await press('Import')
    expect(getUserData(app.stores)).toEqual(userData)
    expect(screen.getByRole('button', { name: /^Søberg contrast/ })).toBeOnTheScreen()
  })

  it('finds nothing new the second time', async () => {
    const app = await openImport()
    await chooseFile(app, exportText)
    await press('Import')
    await press(/^Import data/)
    await chooseFile(app, exportText)
    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull()
  })

  it('grants no entitlement', async () => {
    const app = await openImport()
    await chooseFile(app, JSON.stringify({ ...JSON.parse(exportText), entitlement: { active: true, productId: 'yearly', expiresAt: null } }))
    await press('Import')
    expect(app.stores.entitlement.getState().entitlement.active).toBe(false)
  })

  it('keeps the preview when a second picker is cancelled', async () => {
    const app = await openImport()
    await chooseFile(app, exportText)
    app.services.fileExchange.fileToPick = null
    await press('Choose another file')
    expect(screen.getByText('2 sessions added')).toBeOnTheScreen()
  })

  it('reports a failed write and changes nothing', async () => {
    const app = await openImport()
    await chooseFile(app, exportText)
    const before = getUserData(app.stores)
    app.services.storage.remainingWriteCount = 0
    await press('Import')
    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen()
    expect(getUserData(app.stores)).toEqual(before)
  })

  it.each([
    ['This file is empty', ''],
    ['This isn’t an Afterheat export', 'date,minutes'],
    ['This file is cut off or damaged', exportText.slice(0, 500)],
    ['This file is from a newer Afterheat', exportText.replace('"version": 1', '"version": 2')],
    ['This file lists an entry twice', exportText.replace(userData.sessions[1].id, userData.sessions[0].id)],
    ['This file isn’t saved as UTF-8', exportText.replace('ö', '\uFFFD')],
    ['Check sessions[0].sets, or use the original export.', exportText.replace('"sets": 1', '"sets": "one"')],
    ['This file is too large', exportText.padEnd(MAX_IMPORT_BYTES + 1)],
  ])('refuses a file with "%s"', async (expectedText, text) => {
    const app = await openImport()
    await chooseFile(app, text)
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull()
  })

  it('reports a file that cannot be read', async () => {
    const app = await openImport()
    app.services.fileExchange.error = new Error('Not downloaded')
    await chooseFile(app, exportText)
    expect(screen.getByText('Couldn’t open this file')).toBeOnTheScreen()
  })

  it('opens Today after an import from onboarding, with no way back', async () => {
    const app = await renderApp()
    await press('Restore from an export file')
    await chooseFile(app, exportText)
    await press('Import')
    expect(app.getPathname()).toBe('/today')
    expect(router.canGoBack()).toBe(false)
  })
})

it('restores identical data after export, delete all and import', async () => {
  const app = await renderApp({ logbook: createLogbook(userData), samples: [...createMorningSamples('2026-12-01'), ...createMorningSamples('2027-01-14')] })
  await openTab('Settings')
  await press('Dark', 'radio')
  const before = getUserData(app.stores)
  expect(Object.keys(before.healthDays)).toHaveLength(2)

  await press(/^Export data/)
  await press('Delete all data')
  await press('Delete all data')
  await press('Delete everything')
  // The health values must come from the file.
  app.services.healthSource.samples = []
  await press('Restore from an export file')
  await chooseFile(app, app.services.fileExchange.sharedFiles[0].text)
  await press('Import')
  await advanceTime(1000)

  expect(getUserData(app.stores)).toEqual(before)
})
