import type { Session } from '@contracts/records'
import type { ReceivedMail, SmtpSink } from '../../dev/server/smtp-sink'
import type { ServerProcess } from '../helpers/server-process'
import type { TestDatabase } from '../helpers/test-database'
import type { Device, SignInApi } from './api-helpers'
import { setTimeout as sleep } from 'node:timers/promises'
import { Client } from 'pg'
import { createBackupApi } from '@/api/create-backup-api'
import { startSmtpSink } from '../../dev/server/smtp-sink'
import { startServerProcess } from '../helpers/server-process'
import { createTestDatabase } from '../helpers/test-database'
import { countOutcomes, createEmail, createSessions, createWrongCode, EMPTY_REQUEST, getOutcome, listSortedIds, receiveCode, signInDevice, unwrapResult } from './api-helpers'
import { startDatabaseProxy } from './database-proxy'

type Instance = ServerProcess & SignInApi

const OTHER_BACKENDS = `pg_stat_activity where datname = current_database() and usename = current_user and backend_type = 'client backend' and pid <> pg_backend_pid()`

let database: TestDatabase
let sink: SmtpSink
let mails: ReceivedMail[]
let cleanups: (() => Promise<unknown>)[]

beforeEach(async () => {
  mails = []
  cleanups = []
  database = await createTestDatabase()
  cleanups.push(database.drop)
  sink = await startSmtpSink(mail => void mails.push(mail))
  cleanups.push(sink.stop)
})

afterEach(async () => {
  for (const cleanup of cleanups.reverse())
    await cleanup()
})

async function startInstance(environment: Record<string, string> = {}): Promise<Instance> {
  const serverProcess = await startServerProcess({ DATABASE_URL: database.url, SMTP_URL: sink.url, ...environment })
  cleanups.push(() => serverProcess.stop('SIGKILL'))
  return { ...serverProcess, ...createBackupApi(serverProcess.url), readLatestCode: email => mails.findLast(mail => mail.email === email)!.code! }
}

async function waitUntil(isMet: () => boolean | Promise<boolean>) {
  const deadlineMs = Date.now() + 30_000
  while (!await isMet()) {
    if (Date.now() > deadlineMs)
      throw new Error(`Timed out waiting until ${isMet}`)
    await sleep(10)
  }
}

/** Starts an upload of `sessions` and holds its write in PostgreSQL until `release` is called. */
async function holdUpload(device: Device, sessions: Session[]) {
  const lockHolder = new Client({ connectionString: database.url })
  await lockHolder.connect()
  cleanups.push(() => lockHolder.end())
  await lockHolder.query('begin; select from accounts for update')
  const result = device.attemptSync({ sessions })
  await waitUntil(async () => (await database.runQuery(`select from ${OTHER_BACKENDS} and wait_event_type = 'Lock'`)).length > 0)
  return { result, release: () => lockHolder.query('rollback') }
}

async function restoreSessionIds(api: SignInApi, email: string) {
  return listSortedIds(await (await signInDevice(api, email)).pullSessions())
}

describe('server killed in mid-sync', () => {
  it('keeps the acknowledged rows, and stores the interrupted ones once when they are sent again', async () => {
    const instance = await startInstance()
    const device = await signInDevice(instance)
    const [acknowledged, interrupted] = [createSessions(100), createSessions(300)]
    await device.uploadSessions(acknowledged)

    const upload = await holdUpload(device, interrupted)
    await instance.stop('SIGKILL')
    await upload.release()
    expect(getOutcome(await upload.result)).toBe('offline')

    const replacement = await startInstance()
    unwrapResult(await replacement.syncRows(device.token, { ...EMPTY_REQUEST, sessions: interrupted }))
    expect(await restoreSessionIds(replacement, device.email)).toEqual(listSortedIds([...acknowledged, ...interrupted]))
  })
})

describe('graceful shutdown', () => {
  it('answers the request in flight, then exits with code 0', async () => {
    const instance = await startInstance()
    const upload = await holdUpload(await signInDevice(instance), createSessions(1))

    const shutdownLog = instance.waitForLog(/shutting down/)
    const exitCode = instance.stop('SIGTERM')
    await shutdownLog
    await upload.release()

    expect([getOutcome(await upload.result), await exitCode]).toEqual(['ok', 0])
  })

  it('closes the keep-alive connection of the request in flight', async () => {
    let acceptMail: (() => void) | undefined
    const slowSink = await startSmtpSink(() => new Promise(resolve => acceptMail = resolve))
    cleanups.push(slowSink.stop)
    const instance = await startInstance({ SMTP_URL: slowSink.url })
    const response = fetch(`${instance.url}/auth/code`, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify({ email: createEmail() }) })
    await waitUntil(() => acceptMail !== undefined)

    const shutdownLog = instance.waitForLog(/shutting down/)
    void instance.stop('SIGTERM')
    await shutdownLog
    acceptMail!()

    expect((await response).headers.get('connection')).toBe('close')
  })
})

describe('database outage', () => {
  async function startProxiedInstance() {
    const proxy = await startDatabaseProxy(database.url)
    cleanups.push(proxy.stop)
    return { proxy, instance: await startInstance({ DATABASE_URL: proxy.url }) }
  }

  it('loses no acknowledged row when PostgreSQL restarts under load', async () => {
    const { proxy, instance } = await startProxiedInstance()
    const device = await signInDevice(instance)
    const acknowledged: Session[] = []
    const failures: string[] = []
    const load = new AbortController()
    cleanups.push(async () => load.abort())

    async function uploadUntilAborted() {
      while (!load.signal.aborted) {
        const sessions = createSessions(1)
        const outcome = getOutcome(await device.attemptSync({ sessions }))
        if (outcome === 'ok')
          acknowledged.push(...sessions)
        else
          failures.push(outcome)
      }
    }

    const workers = Promise.all(Array.from({ length: 8 }, uploadUntilAborted))
    await waitUntil(() => acknowledged.length >= 20)
    await database.runQuery(`select pg_terminate_backend(pid) from ${OTHER_BACKENDS}`)
    await proxy.stop()
    await waitUntil(() => failures.length >= 30)
    await proxy.restart()
    const countAtRestart = acknowledged.length
    await waitUntil(() => acknowledged.length >= countAtRestart + 20)
    load.abort()
    await workers

    expect([...new Set(failures)]).toEqual(['unavailable'])
    expect(await restoreSessionIds(instance, device.email)).toEqual(expect.arrayContaining(listSortedIds(acknowledged)))
  })

  it('answers unavailable to a write whose connection drops', async () => {
    const { proxy, instance } = await startProxiedInstance()
    const upload = await holdUpload(await signInDevice(instance), createSessions(1))
    await proxy.stop()
    expect(getOutcome(await upload.result)).toBe('unavailable')
  })

  it('fails the health check only while the outage lasts', async () => {
    const { proxy, instance } = await startProxiedInstance()
    await proxy.stop()
    const during = await fetch(`${instance.url}/health`)
    await proxy.restart()
    const after = await fetch(`${instance.url}/health`)
    expect([during.status, after.status]).toEqual([503, 200])
  })

  it('exits at start with one line that omits the password', async () => {
    const proxy = await startDatabaseProxy(database.url)
    await proxy.stop()
    await expect(startInstance({ DATABASE_URL: proxy.url })).rejects.toThrow(
      /^Exit code 1: Cannot prepare the PostgreSQL database at DATABASE_URL: connect ECONNREFUSED 127\.0\.0\.1:\d+\n$/,
    )
  })
})

describe('mail outage', () => {
  it('answers mail_failed when the SMTP server is unreachable', async () => {
    const instance = await startInstance()
    await sink.stop()
    expect(getOutcome(await instance.requestCode(createEmail()))).toBe('mail_failed')
  })
})

describe('two instances on one database', () => {
  let first: Instance
  let second: Instance

  beforeEach(async () => {
    [first, second] = await Promise.all([startInstance(), startInstance()])
  })

  /** Sends `count` concurrent requests, alternating between the instances. */
  function sendToBoth<Result>(count: number, sendRequest: (instance: Instance, index: number) => Promise<Result>) {
    return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index % 2 ? first : second, index)))
  }

  it('accepts on one instance the code that the other sent', async () => {
    const email = createEmail()
    expect(getOutcome(await second.verifyCode(email, await receiveCode(first, email)))).toBe('ok')
  })

  it('shares the limit on codes per address', async () => {
    const email = createEmail()
    expect(countOutcomes(await sendToBoth(12, instance => instance.requestCode(email)))).toEqual({ ok: 5, rate_limited: 7 })
  })

  it('compares at most 5 of many concurrent guesses', async () => {
    const email = createEmail()
    const wrongCode = createWrongCode(await receiveCode(first, email))
    await sendToBoth(30, instance => instance.verifyCode(email, wrongCode))
    expect(await database.runQuery('select attempt_count from sign_in_codes')).toEqual([{ attempt_count: 5 }])
  })

  it('delivers every row that was uploaded through either instance during a pull', async () => {
    const device = await signInDevice(first)
    const sessions = createSessions(30)
    const uploads = sendToBoth(sessions.length, (instance, index) => instance.syncRows(device.token, { ...EMPTY_REQUEST, sessions: [sessions[index]] }))
    const received = []
    for (let pullCount = 0; pullCount < 15; pullCount++)
      received.push(...await device.pullSessions())

    expect(countOutcomes(await uploads)).toEqual({ ok: 30 })
    expect(listSortedIds([...received, ...await device.pullSessions()])).toEqual(listSortedIds(sessions))
  })
})
