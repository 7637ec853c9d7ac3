import type { ScoredNight, SleepPart } from '@/domain/sleep/sleep-score'
import { formatCount } from '@/domain/plural'
import { formatDuration } from '@/lib/format'

export const SLEEP_PART_LABELS: Record<SleepPart, string> = {
  performance: 'Performance',
  efficiency: 'Efficiency',
  restorative: 'Restorative',
  bedtime: 'Bedtime',
  interruptions: 'Interruptions',
}

function formatDrift(driftMinutes: number | null): string {
  if (driftMinutes === null)
    return 'Provisional'
  const minutes = Math.round(Math.abs(driftMinutes))
  return minutes === 0 ? 'On time' : `${minutes} min ${driftMinutes > 0 ? 'late' : 'early'}`
}

/** Returns the measurement behind the points of `part`, such as "93%". */
export function formatPartValue(part: SleepPart, { night, efficiencyPercent, restorativePercent, driftMinutes }: ScoredNight): string {
  switch (part) {
    case 'performance':
      return formatDuration(night.sleepMinutes)
    case 'efficiency':
      return `${Math.round(efficiencyPercent)}%`
    case 'restorative':
      return restorativePercent === null ? 'No stage data' : `${Math.round(restorativePercent)}%`
    case 'bedtime':
      return formatDrift(driftMinutes)
    case 'interruptions':
      return night.awakenings === 0 ? 'None' : formatCount(night.awakenings, 'time')
  }
}
