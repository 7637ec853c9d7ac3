import type { HealthDays } from '@/domain/health/health-days'
import type { Logbook } from '@/domain/logbook/logbook'
import type { ThemePreference } from '@/domain/preferences'

/** The device's data that an export reads and an import changes. */
export interface LocalData {
  logbook: Logbook
  healthDays: HealthDays
  theme: ThemePreference
}
