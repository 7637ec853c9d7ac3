import type { HealthDays, HealthOrigin, SourceDay } from './health-days'
import type { DateKey } from '@/domain/dates'
import { isSameSource } from './health-days'

/** The new entries of each changed date. An empty list removes the date. */
export type DayChanges = Record<DateKey, SourceDay[]>

/** Returns `days` itself when `changes` is empty. */
export function applyDayChanges(days: HealthDays, changes: DayChanges): HealthDays {
  const changedDates = Object.keys(changes)
  if (changedDates.length === 0)
    return days
  const nextDays = { ...days, ...changes }
  for (const date of changedDates) {
    if (changes[date]!.length === 0)
      delete nextDays[date]
  }
  return nextDays
}

/** Adds the imported sources that `local` lacks on each date. Returns `local` itself when there is none. */
export function mergeImportedDays(local: HealthDays, imported: HealthDays): HealthDays {
  const changes: DayChanges = {}
  for (const [date, importedDays] of Object.entries(imported)) {
    const localDays = local[date] ?? []
    const absentDays = importedDays.filter(importedDay => !localDays.some(localDay => isSameSource(localDay, importedDay)))
    if (absentDays.length > 0)
      changes[date] = [...localDays, ...absentDays]
  }
  return applyDayChanges(local, changes)
}

export function removeOrigin(days: HealthDays, origin: HealthOrigin): HealthDays {
  const changes = Object.entries(days).map(([date, sourceDays]) => [date, sourceDays.filter(sourceDay => sourceDay.origin !== origin)])
  return applyDayChanges(days, Object.fromEntries(changes))
}
