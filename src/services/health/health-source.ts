import type { HealthSample } from '@/domain/health/health-sample'

/** `unavailable` and `update_required` describe the health store itself. */
export type HealthPermission = 'granted' | 'partial' | 'denied' | 'undetermined' | 'unavailable' | 'update_required'

export interface SampleRange {
  startMs: number
  endMs: number
}

export interface HealthSource {
  /** The name that users know, such as "Apple Health". */
  name: string
  /** Set when a denied read looks like an empty store: the menus that lead users to the permission. */
  hiddenDenialPath?: string
  getPermission: () => Promise<HealthPermission>
  requestPermission: () => Promise<HealthPermission>
  /** Resolves with the permitted samples that overlap the range. Rejects when the read fails. */
  readSamples: (range: SampleRange) => Promise<HealthSample[]>
  /** Set when the permission is not changed on the app's page in the system settings. */
  openSettings?: () => Promise<void>
  /** Set when the health store is an app that users install and update. */
  openStoreListing?: () => Promise<void>
}
