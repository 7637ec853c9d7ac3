import type { ProtocolKey, Session } from '@contracts/records'
import type { Random } from '../fakes/seeded-random'
import type { DateKey } from '@/domain/dates'
import type { Logbook } from '@/domain/logbook/logbook'
import type { WeeklyGoal } from '@/domain/protocols/weekly-goal'
import { getUtcOffsetMinutes, getWeekStart, toInstant, toLocalMidnight } from '@/domain/dates'
import { EMPTY_LOGBOOK } from '@/domain/logbook/logbook'
import { putUnsentRows } from '@/domain/logbook/put-rows'
import { DEFAULT_TOTONOU_TARGET, getEnrollmentGoal, TOTONOU_SET } from '@/domain/protocols/weekly-goal'
import { createRandom } from '../fakes/seeded-random'

type SessionBlocks = Pick<Session, 'hotMinutes' | 'coldMinutes' | 'restMinutes' | 'sets' | 'endsOnCold'>

interface LogbookPlan {
  seed: number
  protocolKey: ProtocolKey
  startDate: DateKey
  /** Each date gets one session that counts toward its week's goal. */
  sessionDates: DateKey[]
}

const AGE_YEARS = 35
const NOTES = ['Lakeside', 'After a long run', 'Gym sauna, crowded', 'Wood-fired, with friends']

function generateBlocks(goal: WeeklyGoal, random: Random): SessionBlocks {
  switch (goal.protocolKey) {
    case 'soberg':
      return { hotMinutes: random.getInteger(15, 18), coldMinutes: random.getInteger(3, 4), restMinutes: 0, sets: 1, endsOnCold: true }
    case 'totonou':
      return {
        hotMinutes: goal.sets * TOTONOU_SET.hotMinutes,
        coldMinutes: goal.sets * TOTONOU_SET.coldMinutes,
        restMinutes: goal.sets * TOTONOU_SET.restMinutes,
        sets: goal.sets,
        endsOnCold: true,
      }
    case 'laukkanen':
    case 'ramp': {
      const coldMinutes = Math.max(0, random.getInteger(-4, 3))
      return { hotMinutes: goal.sessionMinutes + Math.max(0, random.getInteger(-4, 5)), coldMinutes, restMinutes: 0, sets: 1, endsOnCold: coldMinutes > 0 }
    }
  }
}

function generateSession(seed: number, date: DateKey, goal: WeeklyGoal): Session {
  const random = createRandom(seed, 'session', date)
  const startHour = random.getFraction() < 0.25 ? 7 : random.getInteger(17, 19)
  const startMs = toLocalMidnight(date).setHours(startHour, 5 * random.getInteger(0, 11))
  return {
    ...generateBlocks(goal, random),
    id: random.getUuid(),
    startedAt: toInstant(startMs),
    utcOffsetMinutes: getUtcOffsetMinutes(startMs),
    tempF: 174 + 2 * Math.max(0, random.getInteger(-5, 5)),
    source: random.getFraction() < 0.8 ? 'timer' : 'manual',
    note: NOTES[random.getInteger(0, 6 * NOTES.length)] ?? null,
    updatedAt: toInstant(startMs),
    deleted: false,
  }
}

/** Returns an onboarded logbook that has never been synced. */
export function generateLogbook({ seed, protocolKey, startDate, sessionDates }: LogbookPlan): Logbook {
  const random = createRandom(seed, 'logbook', protocolKey)
  const start = toLocalMidnight(startDate)
  const rowFields = { updatedAt: start.toISOString(), deleted: false } as const
  const weeklySessionTarget = protocolKey === 'totonou' ? DEFAULT_TOTONOU_TARGET : null
  const enrollment = { ...rowFields, id: random.getUuid(), protocolKey, startDate, endDate: null, weeklySessionTarget }
  return putUnsentRows(EMPTY_LOGBOOK, {
    profile: { ...rowFields, id: random.getUuid(), birthYear: start.getFullYear() - AGE_YEARS, sex: 'female', unit: 'F', alarmSound: 'bell', vibrate: true, createdAt: rowFields.updatedAt },
    enrollments: [enrollment],
    sessions: sessionDates.map(date => generateSession(seed, date, getEnrollmentGoal(enrollment, getWeekStart(date)))),
  })
}
