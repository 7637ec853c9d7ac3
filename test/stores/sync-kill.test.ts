import type { TestPhone } from '../helpers/test-phone'
import { SYNC_PAGE_SIZE } from '@contracts/api'
import { UPLOAD_PAGE_SIZE } from '@/domain/sync/unsent-rows'
import { createEnrollment, createLogbook, createProfile, createSession } from '../factories/records'
import { createInMemoryServer } from '../fakes/in-memory-server'
import { createSignedInPhone, createTestPhone, flushPromises } from '../helpers/test-phone'

const createSessions = (count: number) => Array.from({ length: count }, () => createSession('2027-01-05T18:00'))

/** Runs `action` with a budget of `writeCount` storage writes, then restarts. Returns whether the budget ran out. */
async function runUntilKilled(phone: TestPhone, writeCount: number, action: () => Promise<void>) {
  phone.storage.remainingWriteCount = writeCount
  // The error of the first refused write stands for the kill.
  await action().catch(() => {})
  await flushPromises()
  const isKilled = phone.storage.remainingWriteCount === 0
  phone.storage.remainingWriteCount = Infinity
  phone.restart()
  return isKilled
}

/** Does what the user would do after the restart. */
async function resumeBackup(phone: TestPhone) {
  await phone.account.syncNow()
  if (phone.account.email === null || phone.account.isExpired) {
    if (await phone.verifyEmail() === 'merge_required')
      await phone.account.confirmMerge()
    await phone.account.syncNow()
  }
}

/** Calls `runCase` with 0, 1, 2… writes until one completes with writes to spare. */
async function killAtEachWrite(runCase: (writeCount: number) => Promise<boolean>) {
  let writeCount = 0
  while (await runCase(writeCount))
    writeCount += 1
  expect(writeCount).toBeGreaterThan(2)
}

describe('a kill between any two storage writes', () => {
  it('loses nothing in a first sign-in', () => killAtEachWrite(async (writeCount) => {
    const server = createInMemoryServer()
    const backup = createLogbook({ sessions: createSessions(SYNC_PAGE_SIZE + 1) })
    await createSignedInPhone(server, backup)
    const updatedAt = new Date().toISOString()
    const sessions = createSessions(UPLOAD_PAGE_SIZE + 1)
    const phone = createTestPhone(server, createLogbook({ profile: createProfile({ updatedAt }), enrollments: [createEnrollment({ protocolKey: 'ramp', startDate: '2099-01-01', updatedAt })], sessions }))

    const isKilled = await runUntilKilled(phone, writeCount, phone.signIn)
    await resumeBackup(phone)

    expect(phone.rows).toMatchObject({ profile: backup.profile, enrollments: backup.enrollments, sessions: { length: backup.sessions.length + sessions.length } })
    expect((await createSignedInPhone(server)).rows).toEqual(phone.rows)
    return isKilled
  }))

  it('loses no edit or delete in a sync of several pages', () => killAtEachWrite(async (writeCount) => {
    const server = createInMemoryServer()
    const phone = await createSignedInPhone(server, createLogbook({ sessions: createSessions(2) }))
    await createSignedInPhone(server, createLogbook({ sessions: createSessions(SYNC_PAGE_SIZE * 2 + 1) }))
    const [edited, deleted] = phone.logbook.sessions
    phone.saveSession('edited', edited!.id)
    phone.actions.deleteSession(deleted!)

    const isKilled = await runUntilKilled(phone, writeCount, phone.account.syncNow)
    await resumeBackup(phone)

    expect(phone.logbook.sessions).toHaveLength(SYNC_PAGE_SIZE * 2 + 2)
    expect(phone.logbook.sessions.find(session => session.id === edited!.id)?.note).toBe('edited')
    expect((await createSignedInPhone(server)).rows).toEqual(phone.rows)
    return isKilled
  }))

  it('leaves the logs ready for a new account after an account deletion', () => killAtEachWrite(async (writeCount) => {
    const server = createInMemoryServer()
    const phone = await createSignedInPhone(server, createLogbook({ sessions: createSessions(3) }))
    const { rows } = phone

    const isKilled = await runUntilKilled(phone, writeCount, phone.account.deleteAccount)
    await resumeBackup(phone)

    expect((await createSignedInPhone(server)).rows).toEqual(rows)
    return isKilled
  }))
})
