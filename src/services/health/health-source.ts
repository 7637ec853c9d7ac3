import type { HealthSample } from '@/domain/health/health-sample'

/** `unavailable` and `update_required` describe the health store itself. */
export type HealthPermission = 'granted' | 'partial' | 'denied' | 'undetermined' | 'unavailable' | 'update_required'

export interface HealthSource {
  /** The name that users know, such as "Apple Health". */
  name: string
  getPermission: () => Promise<HealthPermission>
  requestPermission: () => Promise<HealthPermission>
  /** Resolves with the permitted samples that overlap the range. Rejects when the read fails. */
  readSamples: (range: { startMs: number, endMs: number }) => Promise<HealthSample[]>
}
