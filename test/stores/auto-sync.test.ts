import type { InMemoryServer } from '../fakes/in-memory-server'
import type { TestPhone } from '../helpers/test-phone'
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/dates'
import { CHANGE_DELAY_MS } from '@/stores/sync/sync-loop'
import { createLogbook } from '../factories/records'
import { createInMemoryServer } from '../fakes/in-memory-server'
import { createSignedInPhone } from '../helpers/test-phone'

let server: InMemoryServer
let phone: TestPhone
let stopAutoSync: () => void

beforeEach(async () => {
  jest.useFakeTimers()
  server = createInMemoryServer()
  phone = await createSignedInPhone(server, createLogbook())
  stopAutoSync = phone.account.startAutoSync()
  phone.network.syncRequests.length = 0
})

afterEach(() => {
  jest.restoreAllMocks()
  jest.useRealTimers()
})

describe('automatic sync', () => {
  it('sends a burst of changes in one request', async () => {
    phone.saveSession('one')
    phone.saveSession('two')
    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS)
    expect(phone.network.syncRequests.map(({ request }) => request.sessions.length)).toEqual([2])
  })

  it('sends nothing while nothing changes', async () => {
    await jest.advanceTimersByTimeAsync(MS_PER_HOUR)
    expect(phone.network.syncRequests).toEqual([])
  })

  it('doubles the retry delay up to five minutes', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0)
    phone.network.mode = 'offline'
    await phone.account.syncNow()
    const delaySeconds = []
    while (delaySeconds.length < 9) {
      const startMs = Date.now()
      await jest.advanceTimersToNextTimerAsync()
      delaySeconds.push((Date.now() - startMs) / 1000)
    }
    expect(delaySeconds).toEqual([4, 8, 16, 32, 64, 128, 256, 300, 300])
  })

  it('empties the queue once the server answers again', async () => {
    phone.network.mode = 'offline'
    phone.saveSession('queued')
    await jest.advanceTimersByTimeAsync(MS_PER_HOUR)
    phone.network.mode = 'online'
    await jest.advanceTimersByTimeAsync(5 * MS_PER_MINUTE)
    expect([phone.logbook.unsentIds, phone.account.failure]).toEqual([[], null])
  })

  it('waits out a rate limit, even after a change', async () => {
    jest.spyOn(server, 'syncRows').mockResolvedValueOnce({ ok: false, failure: { code: 'rate_limited', retryAfterSeconds: 600 } })
    await phone.account.syncNow()
    phone.saveSession('queued')
    await jest.advanceTimersByTimeAsync(9 * MS_PER_MINUTE)
    expect(phone.network.syncRequests).toHaveLength(1)
  })

  it('does not retry a refused token', async () => {
    server.advanceClock(91 * MS_PER_DAY)
    phone.saveSession('queued')
    await jest.advanceTimersByTimeAsync(MS_PER_HOUR)
    expect([phone.network.syncRequests.length, jest.getTimerCount()]).toEqual([1, 0])
  })

  it('keeps retrying after a failed account deletion', async () => {
    phone.network.mode = 'offline'
    await expect(phone.account.deleteAccount()).rejects.toThrow()
    await jest.advanceTimersByTimeAsync(0)
    expect([phone.account.failure, jest.getTimerCount()]).toEqual([{ code: 'offline' }, 1])
  })

  it('schedules nothing while signed out', () => {
    phone.account.signOut()
    phone.saveSession('local')
    expect(jest.getTimerCount()).toBe(0)
  })

  it('drops the scheduled sync when it is stopped', () => {
    phone.saveSession('queued')
    stopAutoSync()
    expect(jest.getTimerCount()).toBe(0)
  })
})
