import type { InMemoryServer } from '../fakes/in-memory-server'
import type { TestPhone } from '../helpers/test-phone'
import { SYNC_PAGE_SIZE } from '@contracts/api'
import { MS_PER_DAY } from '@/domain/dates'
import { EMPTY_LOGBOOK } from '@/domain/logbook/logbook'
import { NO_ROWS } from '@/domain/sync/unsent-rows'
import { createEnrollment, createLogbook, createProfile, createSession } from '../factories/records'
import { createInMemoryServer } from '../fakes/in-memory-server'
import { createSignedInPhone, createTestPhone, EMAIL, flushPromises } from '../helpers/test-phone'

const OTHER_EMAIL = 'other@example.com'

let server: InMemoryServer
let phone: TestPhone

const listNotes = ({ logbook }: TestPhone) => logbook.sessions.map(session => session.note).sort()
const readBackupNotes = async (email = EMAIL) => listNotes(await createSignedInPhone(server, undefined, email))

/** Starts a sync that the server applies, and returns a function that delivers its response. */
async function holdSync(target: TestPhone) {
  target.network.mode = 'hold_responses'
  const completion = target.account.syncNow()
  await flushPromises()
  target.network.mode = 'online'
  return async () => {
    target.network.releaseResponses()
    await completion
  }
}

beforeEach(async () => {
  server = createInMemoryServer()
  phone = await createSignedInPhone(server, createLogbook({ sessions: [createSession('2027-01-04T18:00', { note: 'first' })] }))
})

describe('signing in', () => {
  it('restores the backup on an empty phone', async () => {
    expect((await createSignedInPhone(server)).rows).toEqual(phone.rows)
  })

  it('does not let onboarding on a new phone overwrite the backup', async () => {
    const { rows } = phone
    const updatedAt = new Date().toISOString()
    await createSignedInPhone(server, createLogbook({ profile: createProfile({ unit: 'C', updatedAt }), enrollments: [createEnrollment({ protocolKey: 'ramp', updatedAt })] }))
    await phone.account.syncNow()
    expect(phone.rows).toEqual(rows)
  })

  it('rejects a wrong code and stays signed out', async () => {
    const newPhone = createTestPhone(server)
    await expect(newPhone.account.verifyCode(EMAIL, '000000')).rejects.toMatchObject({ failure: { code: 'invalid_code' } })
    expect(newPhone.account.email).toBeNull()
  })

  it('stays signed in after a restart', async () => {
    phone.restart()
    phone.saveSession('second')
    await phone.account.syncNow()
    expect(await readBackupNotes()).toEqual(['first', 'second'])
  })

  it('ignores a token that outlived a reinstall', async () => {
    const reinstalled = createTestPhone(server)
    await reinstalled.tokenStorage.saveToken((await phone.tokenStorage.getToken())!)
    reinstalled.restart()
    await reinstalled.account.syncNow()
    expect([reinstalled.account.email, reinstalled.network.syncRequests]).toEqual([null, []])
  })

  it('stays signed out when the data is reset while the code is being checked', async () => {
    const newPhone = createTestPhone(server)
    await newPhone.account.requestCode(EMAIL)
    const outcome = newPhone.account.verifyCode(EMAIL, server.readLatestCode(EMAIL))
    newPhone.account.reset()
    expect([await outcome, newPhone.storage.getAllKeys()]).toEqual(['cancelled', []])
  })
})

describe('syncing', () => {
  it('pages a long history in both directions', async () => {
    const sessions = Array.from({ length: SYNC_PAGE_SIZE * 2 + 1 }, () => createSession('2027-01-05T18:00'))
    await createSignedInPhone(server, createLogbook({ sessions }))
    await phone.account.syncNow()
    const restored = await createSignedInPhone(server)
    expect([phone.logbook.sessions.length, restored.logbook.sessions.length]).toEqual([sessions.length + 1, sessions.length + 1])
  })

  it('delivers an old offline edit to a phone that has synced since', async () => {
    const otherPhone = await createSignedInPhone(server)
    phone.saveSession('monday')
    server.advanceClock(2 * MS_PER_DAY)
    otherPhone.saveSession('wednesday')
    await otherPhone.account.syncNow()
    await phone.account.syncNow()
    await otherPhone.account.syncNow()
    expect(listNotes(otherPhone)).toEqual(['first', 'monday', 'wednesday'])
  })

  it('keeps the queue while offline', async () => {
    phone.network.mode = 'offline'
    const id = phone.saveSession('second')
    await phone.account.syncNow()
    expect([phone.account.failure, phone.logbook.unsentIds]).toEqual([{ code: 'offline' }, [id]])
  })

  it('uploads an edit that was made in flight', async () => {
    const id = phone.saveSession('draft')
    const deliverResponse = await holdSync(phone)
    phone.saveSession('final', id)
    await deliverResponse()
    expect(await readBackupNotes()).toEqual(['final', 'first'])
  })

  it('sends one request for one edit', async () => {
    const requestCount = phone.network.syncRequests.length
    phone.saveSession('edited', phone.logbook.sessions[0]!.id)
    await phone.account.syncNow()
    expect(phone.network.syncRequests).toHaveLength(requestCount + 1)
  })

  it('sends one request at a time', async () => {
    await holdSync(phone)
    const requestCount = phone.network.syncRequests.length
    void phone.account.syncNow()
    await flushPromises()
    expect(phone.network.syncRequests).toHaveLength(requestCount)
  })

  it('still downloads when the account is full', async () => {
    const otherPhone = await createSignedInPhone(server)
    otherPhone.saveSession('downloaded')
    await otherPhone.account.syncNow()
    jest.spyOn(server, 'syncRows').mockResolvedValueOnce({ ok: false, failure: { code: 'account_full' } })
    phone.saveSession('refused')
    await phone.account.syncNow()
    expect([phone.account.failure, listNotes(phone)]).toEqual([{ code: 'account_full' }, ['downloaded', 'first', 'refused']])
  })

  it('reports a full disk as a failure of the device', async () => {
    phone.saveSession('second')
    phone.storage.remainingWriteCount = 0
    await phone.account.syncNow()
    expect(phone.account.failure).toEqual({ code: 'device' })
  })
})

describe('an expired token', () => {
  it('keeps the queue for the next sign-in', async () => {
    server.advanceClock(91 * MS_PER_DAY)
    phone.saveSession('queued')
    await phone.account.syncNow()
    expect(phone.account.isExpired).toBe(true)
    await phone.signIn()
    expect(await readBackupNotes()).toEqual(['first', 'queued'])
  })

  it('is assumed when the keychain has lost the token', async () => {
    await phone.tokenStorage.removeToken()
    await phone.account.syncNow()
    expect(phone.account).toMatchObject({ email: EMAIL, isExpired: true })
  })
})

describe('signing out', () => {
  it('keeps the logs', () => {
    phone.account.signOut()
    expect([phone.account.email, listNotes(phone)]).toEqual([null, ['first']])
  })

  it('revokes the token', async () => {
    const token = (await phone.tokenStorage.getToken())!
    phone.account.signOut()
    await flushPromises()
    expect(await server.syncRows(token, { lastSyncAt: null, ...NO_ROWS })).toEqual({ ok: false, failure: { code: 'unauthorized' } })
  })

  it('erases the token while offline', async () => {
    phone.network.mode = 'offline'
    phone.account.signOut()
    await flushPromises()
    expect(await phone.tokenStorage.getToken()).toBeNull()
  })

  it('uploads a later delete at the next sign-in', async () => {
    phone.account.signOut()
    phone.actions.deleteSession(phone.logbook.sessions[0]!)
    await phone.signIn()
    expect(await readBackupNotes()).toEqual([])
  })
})

describe('a different account', () => {
  beforeEach(() => phone.account.signOut())

  it('receives nothing before the merge is confirmed', async () => {
    expect(await phone.verifyEmail(OTHER_EMAIL)).toBe('merge_required')
    await phone.account.syncNow()
    expect(await readBackupNotes(OTHER_EMAIL)).toEqual([])
  })

  it('receives the logs after the merge is confirmed', async () => {
    await phone.verifyEmail(OTHER_EMAIL)
    await phone.account.confirmMerge()
    await phone.account.syncNow()
    expect(await readBackupNotes(OTHER_EMAIL)).toEqual(['first'])
  })

  it('cannot be confirmed after the sign-in is cancelled', async () => {
    await phone.verifyEmail(OTHER_EMAIL)
    phone.account.cancelSignIn()
    expect([await phone.account.confirmMerge(), phone.account.email]).toEqual(['cancelled', null])
  })
})

describe('deleting the account', () => {
  it('erases the backup and keeps the logs', async () => {
    await phone.account.deleteAccount()
    expect([phone.account.email, listNotes(phone), await readBackupNotes()]).toEqual([null, ['first'], []])
  })

  it('lets a new account back the logs up without a question', async () => {
    await phone.account.deleteAccount()
    await phone.signIn(OTHER_EMAIL)
    expect(await readBackupNotes(OTHER_EMAIL)).toEqual(['first'])
  })

  it('rejects offline and stays signed in', async () => {
    phone.network.mode = 'offline'
    await expect(phone.account.deleteAccount()).rejects.toMatchObject({ failure: { code: 'offline' } })
    expect(phone.account.email).toBe(EMAIL)
  })

  it('leaves the logs on another phone of that account', async () => {
    const otherPhone = await createSignedInPhone(server)
    await phone.account.deleteAccount()
    await otherPhone.account.syncNow()
    expect([otherPhone.account.isExpired, listNotes(otherPhone)]).toEqual([true, ['first']])
  })
})

describe('a response in flight', () => {
  let deliverResponse: () => Promise<void>

  beforeEach(async () => {
    const otherPhone = await createSignedInPhone(server)
    otherPhone.saveSession('late')
    await otherPhone.account.syncNow()
    deliverResponse = await holdSync(phone)
  })

  it.each(['signOut', 'deleteAccount'] as const)('writes nothing after %s', async (action) => {
    await phone.account[action]()
    const { logbook } = phone
    await deliverResponse()
    expect(phone.logbook).toBe(logbook)
  })

  it('writes nothing after a reset', async () => {
    phone.account.reset()
    phone.actions.reset()
    await deliverResponse()
    expect([phone.logbook, phone.storage.getAllKeys()]).toEqual([EMPTY_LOGBOOK, []])
  })

  it('does not reach the account that signed in since', async () => {
    phone.account.signOut()
    await phone.verifyEmail(OTHER_EMAIL)
    await phone.account.confirmMerge()
    await phone.account.syncNow()
    await deliverResponse()
    expect(listNotes(phone)).toEqual(['first'])
  })
})
