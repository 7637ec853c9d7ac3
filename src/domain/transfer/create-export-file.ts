import type { LocalData } from './local-data'
import { toDateKey, toInstant } from '@/domain/dates'
import { sortEnrollments } from '@/domain/protocols/weekly-goal'
import { EXPORT_FORMAT, EXPORT_VERSION } from './export-format'

export function createExportFile({ logbook, healthDays, theme }: LocalData, nowMs: number): { name: string, text: string } {
  const document = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: toInstant(nowMs),
    theme,
    profile: logbook.profile,
    enrollments: sortEnrollments(logbook.enrollments),
    sessions: logbook.sessions,
    healthDays: Object.fromEntries(Object.keys(healthDays).sort().map(date => [date, healthDays[date]])),
  }
  // parseExport reads an unescaped replacement character as a decoding failure.
  const text = JSON.stringify(document, null, 2).replaceAll('\uFFFD', '\\uFFFD')
  return { name: `afterheat-${toDateKey(nowMs)}.json`, text: `${text}\n` }
}
