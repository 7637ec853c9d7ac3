import type { WeeklyGoal } from '@/domain/protocols/weekly-goal'
import { SESSION_LIMITS } from '@contracts/records'
import { z } from 'zod'
import { TOTONOU_SET } from '@/domain/protocols/weekly-goal'

export const LONG_HOT_BLOCK_MINUTES = 30
export const DEFAULT_COLD_MINUTES = 2

/** Søberg sets only weekly totals. The default plan reaches them in this many sessions. */
const SOBERG_SESSIONS_PER_WEEK = 3
const SHORTER_HOT_FRACTIONS = { go_gentle: 0.75, skip: 0.5 } as const

function createRangeSchema({ min, max }: { min: number, max: number }): z.ZodInt {
  return z.int().min(min).max(max)
}

/** Minutes are per set. A kind with 0 minutes has no block. */
export const timerPlanSchema = z.object({
  hotMinutes: createRangeSchema(SESSION_LIMITS.hotMinutesPerSet),
  coldMinutes: createRangeSchema(SESSION_LIMITS.coldMinutesPerSet),
  restMinutes: createRangeSchema(SESSION_LIMITS.restMinutesPerSet),
  sets: createRangeSchema(SESSION_LIMITS.sets),
  tempF: createRangeSchema(SESSION_LIMITS.tempF),
})

export type TimerPlan = z.infer<typeof timerPlanSchema>
export type BlockKind = 'hot' | 'cold' | 'rest'
export type CautionCall = keyof typeof SHORTER_HOT_FRACTIONS

export interface Block {
  kind: BlockKind
  minutes: number
  setIndex: number
}

export function createDefaultPlan(goal: WeeklyGoal, tempF: number): TimerPlan {
  switch (goal.protocolKey) {
    case 'totonou':
      return { ...TOTONOU_SET, sets: goal.sets, tempF }
    case 'soberg':
      return {
        hotMinutes: Math.ceil(goal.hotMinutes / SOBERG_SESSIONS_PER_WEEK),
        coldMinutes: Math.ceil(goal.coldMinutes / SOBERG_SESSIONS_PER_WEEK),
        restMinutes: 0,
        sets: 1,
        tempF,
      }
    case 'laukkanen':
    case 'ramp':
      return { hotMinutes: goal.sessionMinutes, coldMinutes: 0, restMinutes: 0, sets: 1, tempF }
  }
}

export function getShorterHotMinutes(hotMinutes: number, call: CautionCall): number {
  return Math.ceil(hotMinutes * SHORTER_HOT_FRACTIONS[call])
}

/** Lists the blocks of `plan` in running order. */
export function listBlocks(plan: TimerPlan): Block[] {
  return Array.from({ length: plan.sets }, (_, setIndex): Block[] => [
    { kind: 'hot', minutes: plan.hotMinutes, setIndex },
    { kind: 'cold', minutes: plan.coldMinutes, setIndex },
    { kind: 'rest', minutes: plan.restMinutes, setIndex },
  ]).flat().filter(block => block.minutes > 0)
}
