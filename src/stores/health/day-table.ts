import type { DateKey } from '@/domain/dates'
import type { HealthDays, SourceDay } from '@/domain/health/health-days'
import { z } from 'zod'
import { HEALTH_ORIGINS, isSameSource } from '@/domain/health/health-days'

type NightCells = [sleepMinutes: number, awakeMinutes: number, awakenings: number, onsetMs: number, onsetClockMinute: number, deepMinutes: number | null, remMinutes: number | null]
type RhrCells = [bpm: number, endMs: number]
type DayRow = [date: DateKey, sourceIndex: number, sdnnMs: number | null, rmssdMs: number | null, rhr: RhrCells | null, night: NightCells | null]

const DATE_KEY_PATTERN = /^\d{4}-\d\d-\d\d$/

function isNumber(cell: unknown): boolean {
  return typeof cell === 'number'
}

function isNullableNumber(cell: unknown): boolean {
  return cell === null || typeof cell === 'number'
}

function isRhrCells(cells: unknown): boolean {
  return cells === null || (Array.isArray(cells) && isNumber(cells[0]) && isNumber(cells[1]))
}

function isNightCells(cells: unknown): boolean {
  if (!Array.isArray(cells))
    return cells === null
  return isNumber(cells[0]) && cells[0] > 0 && isNumber(cells[1]) && isNumber(cells[2]) && isNumber(cells[3]) && isNumber(cells[4])
    && isNullableNumber(cells[5]) && isNullableNumber(cells[6])
}

function isDayRow(row: unknown): boolean {
  return Array.isArray(row) && typeof row[0] === 'string' && DATE_KEY_PATTERN.test(row[0]) && isNumber(row[1])
    && isNullableNumber(row[2]) && isNullableNumber(row[3]) && isRhrCells(row[4]) && isNightCells(row[5])
}

/**
 * The stored form of days: one row per date and source. Each row is checked by one predicate, because a schema
 * per cell takes over 100 ms for ten years without a JIT, and this runs at every start.
 */
export const dayTableSchema = z.object({
  sources: z.array(z.object({ origin: z.enum(HEALTH_ORIGINS), sourceId: z.string(), sourceName: z.string() })),
  rows: z.array(z.custom<DayRow>(isDayRow)),
}).refine(({ sources, rows }) => rows.every(row => sources[row[1]] !== undefined), 'Expected each sourceIndex to be an index of sources')

export type DayTable = z.infer<typeof dayTableSchema>

function encodeRow(date: DateKey, sourceIndex: number, { sdnnMs, rmssdMs, rhr, night }: SourceDay): DayRow {
  return [
    date,
    sourceIndex,
    sdnnMs,
    rmssdMs,
    rhr && [rhr.bpm, rhr.endMs],
    night && [night.sleepMinutes, night.awakeMinutes, night.awakenings, night.onsetMs, night.onsetClockMinute, night.deepMinutes, night.remMinutes],
  ]
}

export function encodeDayTable(days: HealthDays): DayTable {
  const table: DayTable = { sources: [], rows: [] }
  for (const date of Object.keys(days)) {
    for (const sourceDay of days[date]!) {
      const { origin, sourceId, sourceName } = sourceDay
      let sourceIndex = table.sources.findIndex(source => isSameSource(source, sourceDay) && source.sourceName === sourceName)
      if (sourceIndex === -1)
        sourceIndex = table.sources.push({ origin, sourceId, sourceName }) - 1
      table.rows.push(encodeRow(date, sourceIndex, sourceDay))
    }
  }
  return table
}

// Cells are read by index: array destructuring goes through the iterator protocol, which is slow without a JIT.
function decodeRow(row: DayRow, sources: DayTable['sources']): SourceDay {
  const { origin, sourceId, sourceName } = sources[row[1]]!
  const rhr = row[4]
  const night = row[5]
  return {
    origin,
    sourceId,
    sourceName,
    night: night && { sleepMinutes: night[0], awakeMinutes: night[1], deepMinutes: night[5], remMinutes: night[6], awakenings: night[2], onsetMs: night[3], onsetClockMinute: night[4] },
    sdnnMs: row[2],
    rmssdMs: row[3],
    rhr: rhr && { bpm: rhr[0], endMs: rhr[1] },
  }
}

export function decodeDayTable({ sources, rows }: DayTable): HealthDays {
  const days: HealthDays = {}
  for (const row of rows)
    (days[row[0]] ??= []).push(decodeRow(row, sources))
  return days
}
