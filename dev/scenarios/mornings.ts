import type { Morning } from '../fakes/daily-vitals'

export const GO_HOT_MORNING: Morning = { hrvFactor: 1.06, rhrChangeBpm: -1, sleepMinutes: 448, awakeRunCount: 4 }
export const GO_GENTLE_MORNING: Morning = { hrvFactor: 0.9, rhrChangeBpm: 2, sleepMinutes: 410, awakeRunCount: 6 }
export const SKIP_MORNING: Morning = { hrvFactor: 0.78, rhrChangeBpm: 5, sleepMinutes: 335, awakeRunCount: 7 }
