import { EARLIEST_DATE } from '@contracts/records'
import { z } from 'zod'
import { getUtcOffsetMinutes, MS_PER_DAY } from '@/domain/dates'

/** No time zone changes its offset twice within this time. */
const PROBE_INTERVAL_MS = 14 * MS_PER_DAY

/**
 * The phone's UTC offsets through `endMs`. A sample that states no offset is dated by them, so it keeps its
 * date when it is read again in another time zone.
 */
export const offsetHistorySchema = z.object({
  endMs: z.int(),
  /** Oldest first. Each lasts until the next starts. */
  periods: z.array(z.object({ startMs: z.int(), utcOffsetMinutes: z.number() })).min(1),
})

export type OffsetHistory = z.infer<typeof offsetHistorySchema>
type OffsetPeriod = OffsetHistory['periods'][number]

function startPeriod(startMs: number): OffsetPeriod {
  return { startMs, utcOffsetMinutes: getUtcOffsetMinutes(startMs) }
}

/** Lists the periods that start after `fromMs` and by `toMs` in the device's time zone, by bisection. */
function listOffsetChanges(fromMs: number, toMs: number): OffsetPeriod[] {
  if (toMs - fromMs <= PROBE_INTERVAL_MS && getUtcOffsetMinutes(fromMs) === getUtcOffsetMinutes(toMs))
    return []
  if (toMs - fromMs === 1)
    return [startPeriod(toMs)]
  const middleMs = Math.floor((fromMs + toMs) / 2)
  return [...listOffsetChanges(fromMs, middleMs), ...listOffsetChanges(middleMs, toMs)]
}

/** Continues `history` through `nowMs` in the device's time zone. A clock that was set back shortens it. */
export function extendOffsetHistory(history: OffsetHistory | null, nowMs: number): OffsetHistory {
  const fromMs = Math.min(history?.endMs ?? Date.parse(EARLIEST_DATE), nowMs)
  const periods = [...history?.periods.filter(({ startMs }) => startMs < fromMs) ?? [], startPeriod(fromMs), ...listOffsetChanges(fromMs, nowMs)]
  return { endMs: nowMs, periods: periods.filter((period, index) => period.utcOffsetMinutes !== periods[index - 1]?.utcOffsetMinutes) }
}

/** Returns the offset at `timeMs`. The first and the last period extend without limit. */
export function getRecordedOffset({ periods }: OffsetHistory, timeMs: number): number {
  let index = periods.length - 1
  while (index > 0 && periods[index]!.startMs > timeMs)
    index -= 1
  return periods[index]!.utcOffsetMinutes
}
