import type { DesiredAlarm } from '@/stores/alarm-scheduler'
import { MS_PER_MINUTE } from '@/domain/dates'
import { createAlarmScheduler } from '@/stores/alarm-scheduler'
import { createFakeNotifier } from '../fakes/fake-notifier'

let notifier
let desiredAlarm: DesiredAlarm | null
let syncAlarm

function failNextCancellation() {
  jest.spyOn(notifier, 'cancelAlarm').mockRejectedValueOnce(new Error('Cancellation failed'))
}

beforeEach(() => {
  notifier = createFakeNotifier()
  desiredAlarm = { atMs: Date.now() + 20 * MS_PER_MINUTE, sound: 'bell', vibrate: true, title: 'Time to step out', body: 'Next: review and save' }
  syncAlarm = createAlarmScheduler({ notifier, getDesiredAlarm: () => desiredAlarm, onStatus: () => {} })
})

describe('a failed cancellation', () => {
  it('does not prevent the new alarm', async () => {
    failNextCancellation()
    await syncAlarm()
    expect(notifier.alarms).toMatchObject([desiredAlarm])
  })

  it('is repeated by the next call', async () => {
    await syncAlarm()
    desiredAlarm = null
    failNextCancellation()
    await syncAlarm()
    await syncAlarm()
    expect(notifier.alarms).toEqual([])
  })
})
