import type { RowVersion } from '@contracts/last-write-wins'
import type { TestPhone } from '../helpers/test-phone'
import { compareRowVersions } from '@contracts/last-write-wins'
import fc from 'fast-check'
import { MS_PER_DAY } from '@/domain/dates'
import { createLogbook, createSession } from '../factories/records'
import { createInMemoryServer } from '../fakes/in-memory-server'
import { createSignedInPhone, flushPromises } from '../helpers/test-phone'

const SEED = 20270111
const RUN_COUNT = 300
const START_MS = Date.parse('2027-01-11T12:00:00Z')
const CLOCK_OFFSETS_MS = [0, MS_PER_DAY, -MS_PER_DAY]

const stepArbitrary = fc.record({
  phoneIndex: fc.integer({ min: 0, max: 2 }),
  action: fc.constantFrom('add', 'edit', 'edit', 'delete', 'editProfile', 'changeProtocol', 'sync', 'sync', 'sync', 'goOffline', 'dropResponses', 'holdResponses', 'goOnline', 'goOnline', 'repeatRequest', 'restart'),
  targetIndex: fc.nat(20),
  // Steps within one millisecond produce ties.
  elapsedMs: fc.constantFrom(0, 0, 1, 60_000, MS_PER_DAY),
})

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

/** One write to a session. `note` is unique; `replacedNote` names the version that the phone showed. */
interface Write extends RowVersion {
  id: string
  note?: string | null
  replacedNote?: string | null
}

/** Runs `steps` on three phones of one account, then brings all of them online and syncs. */
async function simulatePhones(steps: Step[]) {
  let nowMs = START_MS
  let clockOffsetMs = 0
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs + clockOffsetMs)

  const server = createInMemoryServer()
  const sessions = ['a', 'b'].map(note => createSession('2027-01-05T18:00', { note }))
  const phones = [await createSignedInPhone(server, createLogbook({ sessions })), await createSignedInPhone(server), await createSignedInPhone(server)]
  const writes: Write[] = [...sessions]
  let enrollmentCount = 1

  function recordWrite({ logbook }: TestPhone, id: string, replacedNote?: string | null) {
    writes.push({ ...[...logbook.sessions, ...logbook.sessionTombstones].find(row => row.id === id)!, replacedNote })
  }

  for (const [stepIndex, { phoneIndex, action, targetIndex, elapsedMs }] of steps.entries()) {
    nowMs += elapsedMs
    clockOffsetMs = CLOCK_OFFSETS_MS[phoneIndex]!
    const phone = phones[phoneIndex]!
    const { network } = phone
    const target = phone.logbook.sessions[targetIndex % phone.logbook.sessions.length]
    const earlierRequest = network.syncRequests[targetIndex % network.syncRequests.length]!
    const handlers: Record<Step['action'], () => unknown> = {
      add: () => recordWrite(phone, phone.saveSession(`step ${stepIndex}`)),
      edit: () => target && recordWrite(phone, phone.saveSession(`step ${stepIndex}`, target.id), target.note),
      delete: () => {
        if (!target)
          return
        phone.actions.deleteSession(target)
        recordWrite(phone, target.id, target.note)
      },
      editProfile: () => phone.actions.saveProfile({ birthYear: 1900 + stepIndex }),
      changeProtocol: () => {
        phone.actions.startEnrollment({ protocolKey: 'soberg', weeklySessionTarget: null })
        enrollmentCount += 1
      },
      sync: () => phone.account.syncNow(),
      goOffline: () => network.mode = 'offline',
      dropResponses: () => network.mode = 'drop_responses',
      holdResponses: () => network.mode = 'hold_responses',
      goOnline: network.releaseResponses,
      repeatRequest: () => server.syncRows(earlierRequest.token, earlierRequest.request),
      restart: phone.restart,
    }
    handlers[action]()
    await flushPromises()
  }

  for (const phone of [...phones, ...phones]) {
    phone.network.releaseResponses()
    await phone.account.syncNow()
  }
  return { phones, restoredPhone: await createSignedInPhone(server), writes, enrollmentCount }
}

function assertForAllRuns(check: (result: Awaited<ReturnType<typeof simulatePhones>>) => void) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 80, size: 'max' })
  return fc.assert(fc.asyncProperty(stepsArbitrary, async steps => check(await simulatePhones(steps))), { seed: SEED, numRuns: RUN_COUNT })
}

afterEach(() => jest.restoreAllMocks())

describe('three phones with unreliable networks and clocks a day apart', () => {
  it('converge on the rows of the backup, with empty queues', () => assertForAllRuns(({ phones, restoredPhone }) => {
    for (const phone of phones) {
      expect(phone.rows).toEqual(restoredPhone.rows)
      expect(phone.logbook).toMatchObject({ unsentIds: [], sessionTombstones: [], enrollmentTombstones: [] })
    }
  }))

  it('keep the last write of every session, and every enrollment', () => assertForAllRuns(({ restoredPhone, writes, enrollmentCount }) => {
    const lastWrites = new Map([...writes].sort(compareRowVersions).map(write => [write.id, write]))
    const listVersions = (rows: Write[]) => rows.map(({ id, updatedAt }) => `${id} ${updatedAt}`).sort()
    expect(listVersions(restoredPhone.logbook.sessions)).toEqual(listVersions([...lastWrites.values()].filter(write => !write.deleted)))
    expect(restoredPhone.logbook.enrollments).toHaveLength(enrollmentCount)
  }))

  it('never revive a version that a phone edited or deleted', () => assertForAllRuns(({ restoredPhone, writes }) => {
    const replacedNotes = new Set(writes.map(write => write.replacedNote))
    expect(restoredPhone.logbook.sessions.filter(session => replacedNotes.has(session.note))).toEqual([])
  }))
})
