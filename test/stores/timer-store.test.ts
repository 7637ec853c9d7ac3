import { randomUUID } from 'node:crypto'
import { MS_PER_MINUTE } from '@/domain/dates'
import { getSessionDate } from '@/domain/logbook/sessions'
import { proposeSession } from '@/domain/timer/propose-session'
import { listUnreadableDocuments } from '@/stores/document-storage'
import { createLogbookStore } from '@/stores/logbook-store'
import { createTimerStore, selectIsRinging } from '@/stores/timer-store'
import { createLogbook } from '../factories/records'
import { CONTRAST_PLAN, getTimeMs, HOT_PLAN, START_MS } from '../factories/timer'
import { createFakeNotifier } from '../fakes/fake-notifier'
import { createMemoryStorage } from '../fakes/memory-storage'

let storage
let notifier
let logbookStore
let timerStore

const getState = () => timerStore.getState()
const listSessions = () => logbookStore.getState().logbook.sessions
const flushPromises = () => jest.advanceTimersByTimeAsync(0)

/** Creates the stores as a new process does, on the same storage and notifier. */
function launchApp() {
  storage.remainingWriteCount = Infinity
  logbookStore = createLogbookStore({ storage, createId: randomUUID })
  timerStore = createTimerStore({ storage, notifier, logbookStore, createId: randomUUID })
}

async function startTimer(plan = HOT_PLAN) {
  getState().startTimer('laukkanen', plan)
  await flushPromises()
}

async function sendEvent(event) {
  getState().sendEvent(event)
  await flushPromises()
}

async function advanceMinutes(minutes) {
  jest.advanceTimersByTime(minutes * MS_PER_MINUTE)
  getState().tick()
  await flushPromises()
}

async function reachReview() {
  await startTimer()
  await advanceMinutes(20)
  await sendEvent('dismiss')
  return proposeSession(getState().timer)
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS })
  storage = createMemoryStorage()
  notifier = createFakeNotifier()
  launchApp()
  logbookStore.getState().updateLogbook(() => createLogbook())
})

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

describe('scheduling', () => {
  it('schedules one alarm for the end of the block with the profile settings', async () => {
    logbookStore.getState().saveProfile({ alarmSound: 'rise', vibrate: false })
    await startTimer()
    expect(notifier.alarms).toMatchObject([{ atMs: getTimeMs(20), sound: 'rise', vibrate: false, title: 'Time to step out' }])
  })

  it('schedules once the permission prompt is accepted', async () => {
    notifier.permission = 'undetermined'
    await startTimer()
    expect(notifier.alarms).toHaveLength(1)
  })

  it('reports no delivery when permission is denied', async () => {
    notifier.permission = 'denied'
    await startTimer()
    expect(getState().delivery).toBe('never')
  })

  it('reports no delivery when scheduling fails', async () => {
    notifier.beforeSchedule = () => Promise.reject(new Error('Scheduling failed'))
    await startTimer()
    expect(getState().delivery).toBe('never')
  })

  it('reports an alarm that silent mode mutes', async () => {
    notifier.ringsInSilentMode = false
    await startTimer()
    expect(getState().delivery).toBe('unless_silent')
  })

  it('retries a failed schedule at the next sync', async () => {
    notifier.beforeSchedule = () => Promise.reject(new Error('Scheduling failed'))
    await startTimer()
    notifier.beforeSchedule = async () => {}
    await getState().syncAlarm()
    expect(getState().delivery).toBe('always')
  })

  it('leaves an unchanged alarm scheduled during a sync', async () => {
    await startTimer()
    const cancelAlarm = jest.spyOn(notifier, 'cancelAlarm')
    await getState().syncAlarm()
    expect(cancelAlarm).not.toHaveBeenCalled()
  })

  it('moves the alarm after a pause', async () => {
    await startTimer()
    await advanceMinutes(1)
    await sendEvent('pause')
    await advanceMinutes(3)
    await sendEvent('resume')
    expect(notifier.alarms).toMatchObject([{ atMs: getTimeMs(23) }])
  })

  it('ignores a second start', async () => {
    await startTimer()
    const { timer } = getState()
    await startTimer(CONTRAST_PLAN)
    expect(getState().timer).toBe(timer)
  })
})

describe.each([
  ['pausing', () => getState().sendEvent('pause')],
  ['skipping', () => getState().sendEvent('skip')],
  ['finishing', () => getState().sendEvent('finish')],
  ['discarding', () => getState().discardTimer()],
  ['resetting', () => getState().reset()],
  ['dismissing', () => {
    jest.advanceTimersByTime(20 * MS_PER_MINUTE)
    getState().sendEvent('dismiss')
  }],
])('%s', (_, stopTimer) => {
  it('cancels the alarm', async () => {
    await startTimer(CONTRAST_PLAN)
    await advanceMinutes(1)
    stopTimer()
    await flushPromises()
    expect(notifier.alarms).toEqual([])
  })

  it('cancels an alarm whose scheduling is in flight', async () => {
    let finishScheduling
    notifier.beforeSchedule = () => new Promise(resolve => finishScheduling = resolve)
    await startTimer(CONTRAST_PLAN)
    await advanceMinutes(1)
    stopTimer()
    await flushPromises()
    finishScheduling()
    await flushPromises()
    expect(notifier.alarms).toEqual([])
  })
})

describe('restart', () => {
  it('continues a running timer', async () => {
    await startTimer()
    jest.advanceTimersByTime(5 * MS_PER_MINUTE)
    launchApp()
    expect(getState().remainingSeconds).toBe(15 * 60)
  })

  it('rings for a block that ended while the app was closed', async () => {
    await startTimer()
    jest.advanceTimersByTime(80 * MS_PER_MINUTE)
    launchApp()
    expect(selectIsRinging(getState())).toBe(true)
  })

  it('keeps the notifications of an alarm that is ringing', async () => {
    await startTimer()
    jest.advanceTimersByTime(21 * MS_PER_MINUTE)
    launchApp()
    await getState().syncAlarm()
    expect(notifier.alarms).toHaveLength(1)
  })

  it('keeps an unsaved review', async () => {
    const draft = await reachReview()
    launchApp()
    expect(proposeSession(getState().timer)).toEqual(draft)
  })

  it('keeps the edits of an unsaved review', async () => {
    await reachReview()
    getState().editReview({ hotMinutes: 22 })
    getState().editReview({ note: 'Lakeside' })
    launchApp()
    expect(getState().timer.reviewEdits).toEqual({ hotMinutes: 22, note: 'Lakeside' })
  })

  it('remembers the temperature of a discarded session', async () => {
    await startTimer({ ...HOT_PLAN, tempF: 190 })
    getState().discardTimer()
    launchApp()
    expect(getState().lastTempF).toBe(190)
  })

  it('schedules the alarm of a process that ended before scheduling it', async () => {
    await startTimer()
    notifier.alarms = []
    launchApp()
    await getState().syncAlarm()
    expect(notifier.alarms).toMatchObject([{ atMs: getTimeMs(20) }])
  })

  it('cancels the alarm of a process that ended before cancelling it', async () => {
    await startTimer()
    await advanceMinutes(1)
    const { alarms } = notifier
    await sendEvent('pause')
    notifier.alarms = alarms
    launchApp()
    await getState().syncAlarm()
    expect(notifier.alarms).toEqual([])
  })

  it('sets corrupt JSON aside and starts without a timer', () => {
    storage.set('timer', '{"version":1,"da')
    launchApp()
    expect([getState().timer, listUnreadableDocuments(storage).length]).toEqual([null, 1])
  })

  it('has nothing stored after a reset', async () => {
    await startTimer()
    getState().reset()
    await flushPromises()
    expect(storage.getAllKeys()).toEqual(['logbook'])
  })
})

describe('saving', () => {
  it('saves one session for a repeated call', async () => {
    const draft = await reachReview()
    getState().saveReview(draft)
    getState().saveReview(draft)
    expect(listSessions()).toMatchObject([{ hotMinutes: 20, source: 'timer' }])
  })

  it('keeps the review when the logbook write fails', async () => {
    const draft = await reachReview()
    storage.remainingWriteCount = 0
    expect(() => getState().saveReview(draft)).toThrow('Storage write failed')
    expect(getState().timer.status).toBe('review')
  })

  it('does not offer the review again when the process ends between the two writes', async () => {
    const draft = await reachReview()
    storage.remainingWriteCount = 1
    getState().saveReview(draft)
    launchApp()
    expect([getState().timer, listSessions().length]).toEqual([null, 1])
  })
})

describe('a failed write', () => {
  it('does not start a timer or schedule an alarm', async () => {
    storage.remainingWriteCount = 0
    await expect(startTimer()).rejects.toThrow('Storage write failed')
    expect([getState().timer, notifier.alarms]).toEqual([null, []])
  })

  it('leaves the timer running with its alarm after a pause', async () => {
    await startTimer()
    await advanceMinutes(1)
    storage.remainingWriteCount = 0
    await expect(sendEvent('pause')).rejects.toThrow('Storage write failed')
    expect([getState().timer.status, notifier.alarms.length]).toEqual(['running', 1])
  })

  it('does not prevent stopping the alarm', async () => {
    await startTimer()
    storage.remainingWriteCount = 0
    await advanceMinutes(20)
    await sendEvent('dismiss')
    expect([selectIsRinging(getState()), notifier.alarms]).toEqual([false, []])
  })
})

describe('clock and time zone changes', () => {
  async function changeClock(minutes) {
    jest.setSystemTime(Date.now() + minutes * MS_PER_MINUTE)
    await advanceMinutes(0)
  }

  it('keeps the remaining time when the clock is set back', async () => {
    await startTimer()
    await advanceMinutes(5)
    await changeClock(-60)
    expect(getState().remainingSeconds).toBe(15 * 60)
  })

  it('reschedules the alarm when the clock is set back', async () => {
    await startTimer()
    await advanceMinutes(5)
    await changeClock(-60)
    expect(notifier.alarms).toMatchObject([{ atMs: getTimeMs(-40) }])
  })

  it('keeps ringing when the clock is set back', async () => {
    await startTimer()
    await advanceMinutes(20)
    await changeClock(-60)
    expect(selectIsRinging(getState())).toBe(true)
  })

  it('proposes no more than the plan when the clock is set forward', async () => {
    await startTimer()
    await changeClock(600)
    await sendEvent('dismiss')
    expect(proposeSession(getState().timer).hotMinutes).toBe(20)
  })

  it('keeps the remaining time when the time zone changes', async () => {
    await startTimer()
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-600)
    await advanceMinutes(5)
    expect(getState().remainingSeconds).toBe(15 * 60)
  })

  it('saves a Sunday session in its own week after the time zone moves to Monday', async () => {
    const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0)
    jest.setSystemTime(Date.parse('2027-01-17T23:50Z'))
    await startTimer()
    getTimezoneOffset.mockReturnValue(-600)
    await advanceMinutes(20)
    await sendEvent('dismiss')
    getState().saveReview(proposeSession(getState().timer))
    expect(listSessions().map(getSessionDate)).toEqual(['2027-01-17'])
  })
})
