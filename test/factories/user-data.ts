import type { UserData } from '@/domain/transfer/export-format'
import type { LocalData } from '@/domain/transfer/local-data'
import { createExportFile } from '@/domain/transfer/create-export-file'
import { createEnrollment, createLogbook, createProfile, createSession } from './records'
import { createNight, createSourceDay } from './samples'

export function createUserData(overrides: Partial<UserData> = {}): UserData {
  return {
    theme: 'dark',
    profile: createProfile({ unit: 'C', alarmSound: 'rise' }),
    enrollments: [createEnrollment({ protocolKey: 'soberg', startDate: '2026-11-02' })],
    sessions: [createSession('2026-11-03T18:00', { note: 'Löyly, "ととのう" 🔥\nSecond line' }), createSession('2026-11-10T18:00')],
    healthDays: { '2026-11-04': [createSourceDay({ night: createNight(), sdnnMs: 48.5 })] },
    ...overrides,
  }
}

/** Returns the state of a device that holds `userData`. */
export function createLocalData(userData: UserData): LocalData {
  return { logbook: createLogbook(userData), healthDays: userData.healthDays, theme: userData.theme }
}

export function createExportText(userData: UserData, exportedAt = '2027-01-10T12:00:00.000Z'): string {
  return createExportFile(createLocalData(userData), Date.parse(exportedAt)).text
}
