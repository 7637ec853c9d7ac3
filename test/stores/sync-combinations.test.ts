import type { InMemoryServer } from '../fakes/in-memory-server'
import type { TestPhone } from '../helpers/test-phone'
import type { UserData } from '@/domain/transfer/export-format'
import { findFirstEnrollment } from '@/domain/logbook/edits'
import { planImport } from '@/domain/transfer/plan-import'
import { createEnrollment, createLogbook, createProfile, createSession } from '../factories/records'
import { createUserData } from '../factories/user-data'
import { createInMemoryServer } from '../fakes/in-memory-server'
import { createSignedInPhone } from '../helpers/test-phone'

const TODAY = '2027-01-14'
const SOBERG = { protocolKey: 'soberg', weeklySessionTarget: null } as const

let server: InMemoryServer
let phone: TestPhone

const readBackup = async () => (await createSignedInPhone(server)).rows
const exportData = () => createUserData(phone.rows as Partial<UserData>)

function importData(userData: UserData) {
  phone.actions.updateLogbook(logbook => planImport({ logbook, healthDays: {}, theme: 'system' }, userData, Date.now()).merged.logbook)
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T09:00`) })
  server = createInMemoryServer()
  phone = await createSignedInPhone(server, createLogbook({ enrollments: [createEnrollment({ startDate: TODAY })], sessions: [createSession(`${TODAY}T08:00`)] }))
})
afterEach(() => jest.useRealTimers())

describe('a moved start date', () => {
  it('survives a later protocol change on a phone that has not seen it', async () => {
    const otherPhone = await createSignedInPhone(server)
    phone.actions.moveFirstStartDate('2026-10-05')
    await phone.account.syncNow()
    jest.advanceTimersByTime(60_000)
    otherPhone.actions.startEnrollment(SOBERG)
    await otherPhone.account.syncNow()
    expect(findFirstEnrollment((await readBackup()).enrollments)?.startDate).toBe('2026-10-05')
  })
})

describe('importing while signed in', () => {
  it('backs up the imported sessions', async () => {
    const userData = createUserData()
    importData(userData)
    await phone.account.syncNow()
    expect((await readBackup()).sessions).toEqual(expect.arrayContaining(userData.sessions))
  })

  it('does not revive a session whose deletion is backed up', async () => {
    const userData = exportData()
    phone.actions.deleteSession(userData.sessions[0]!)
    await phone.account.syncNow()
    importData(userData)
    await phone.account.syncNow()
    expect([phone.rows.sessions, (await readBackup()).sessions]).toEqual([[], []])
  })

  it('restores a setup that an earlier import replaced', async () => {
    const userData = exportData()
    for (const file of [createUserData({ sessions: [] }), userData]) {
      jest.advanceTimersByTime(60_000)
      importData(file)
      await phone.account.syncNow()
    }
    expect((await readBackup()).enrollments.map(row => row.id)).toEqual(userData.enrollments.map(row => row.id))
  })

  it('keeps the enrollment that has replaced the one in the file', async () => {
    const userData = exportData()
    phone.actions.startEnrollment(SOBERG)
    phone.actions.moveFirstStartDate('2026-10-05')
    await phone.account.syncNow()
    importData(userData)
    await phone.account.syncNow()
    expect(phone.rows.enrollments).toMatchObject([{ protocolKey: 'soberg', startDate: '2026-10-05' }])
  })
})

describe('an unreadable logbook while signed in', () => {
  beforeEach(() => phone.storage.set('logbook', '{'))

  it('is replaced by the backup', async () => {
    const { rows } = phone
    phone.restart()
    await phone.account.syncNow()
    expect(phone.rows).toEqual(rows)
  })

  it('does not let a new onboarding overwrite the backup', async () => {
    const { rows } = phone
    phone.restart()
    phone.actions.saveProfile({ unit: 'C' })
    phone.actions.startEnrollment(SOBERG)
    await phone.account.syncNow()
    expect(await readBackup()).toEqual(rows)
  })
})

describe('a row with the latest possible updatedAt', () => {
  const updatedAt = '9999-12-31T23:59:59.999Z'

  beforeEach(async () => {
    importData(createUserData({ profile: createProfile({ updatedAt }), enrollments: [createEnrollment({ updatedAt })], sessions: [createSession('2027-01-05T18:00', { updatedAt })] }))
    await phone.account.syncNow()
  })

  it('leaves the logbook readable after its deletion', () => {
    phone.actions.deleteSession(phone.logbook.sessions[0]!)
    const { rows } = phone
    phone.restart()
    expect(phone.rows).toEqual(rows)
  })

  it('is deleted from the backup', async () => {
    phone.actions.deleteSession(phone.logbook.sessions[0]!)
    await phone.account.syncNow()
    expect((await readBackup()).sessions).toHaveLength(1)
  })

  it('does not block a protocol change', () => {
    phone.actions.startEnrollment(SOBERG)
    expect(phone.rows.enrollments).toContainEqual(expect.objectContaining(SOBERG))
  })
})
