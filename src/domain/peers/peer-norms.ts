import type { Sex } from '@contracts/records'
import type { HrvMethod } from '@/domain/health/health-sample'

/** HRV has one table per method, because SDNN and RMSSD are different quantities. */
export type PeerMeasure = HrvMethod | 'rhr' | 'sleep'

/** Ages are inclusive. Quartiles are in ms (HRV), bpm (resting heart rate) or minutes asleep. */
export interface PeerNorm {
  ageMin: number
  ageMax: number
  p25: number
  p50: number
  p75: number
}

/** `PEER_SOURCES` gives the provenance and the limits of each table. */
export const PEER_NORMS: Record<PeerMeasure, Record<Sex, readonly PeerNorm[]>> = {
  rmssd: {
    female: [
      { ageMin: 18, ageMax: 22, p25: 37, p50: 56, p75: 85 },
      { ageMin: 23, ageMax: 27, p25: 32, p50: 48, p75: 73 },
      { ageMin: 28, ageMax: 32, p25: 31, p50: 45, p75: 67 },
      { ageMin: 33, ageMax: 37, p25: 29, p50: 41, p75: 60 },
      { ageMin: 38, ageMax: 42, p25: 26, p50: 37, p75: 52 },
      { ageMin: 43, ageMax: 47, p25: 24, p50: 33, p75: 46 },
      { ageMin: 48, ageMax: 52, p25: 22, p50: 31, p75: 42 },
      { ageMin: 53, ageMax: 57, p25: 22, p50: 29, p75: 40 },
      { ageMin: 58, ageMax: 62, p25: 21, p50: 28, p75: 38 },
    ],
    male: [
      { ageMin: 18, ageMax: 22, p25: 45, p50: 66, p75: 96 },
      // This p25 is unconfirmed: it is out of trend with the adjacent rows.
      { ageMin: 23, ageMax: 27, p25: 35, p50: 54, p75: 79 },
      { ageMin: 28, ageMax: 32, p25: 34, p50: 49, p75: 71 },
      { ageMin: 33, ageMax: 37, p25: 31, p50: 43, p75: 62 },
      { ageMin: 38, ageMax: 42, p25: 27, p50: 38, p75: 54 },
      { ageMin: 43, ageMax: 47, p25: 25, p50: 34, p75: 48 },
      { ageMin: 48, ageMax: 52, p25: 23, p50: 31, p75: 42 },
      { ageMin: 53, ageMax: 57, p25: 21, p50: 29, p75: 39 },
      { ageMin: 58, ageMax: 62, p25: 20, p50: 27, p75: 37 },
    ],
  },
  sdnn: {
    female: [
      { ageMin: 25, ageMax: 34, p25: 35.2, p50: 45.4, p75: 58.5 },
      { ageMin: 35, ageMax: 44, p25: 30.9, p50: 41.4, p75: 55.3 },
      { ageMin: 45, ageMax: 54, p25: 27.1, p50: 34.6, p75: 44.1 },
      { ageMin: 55, ageMax: 64, p25: 21.8, p50: 28.4, p75: 36.9 },
      { ageMin: 65, ageMax: 74, p25: 19.4, p50: 25.6, p75: 33.7 },
    ],
    male: [
      { ageMin: 25, ageMax: 34, p25: 35.2, p50: 46.1, p75: 60.5 },
      { ageMin: 35, ageMax: 44, p25: 32.6, p50: 41.7, p75: 53.4 },
      { ageMin: 45, ageMax: 54, p25: 26.4, p50: 34.2, p75: 44.3 },
      { ageMin: 55, ageMax: 64, p25: 22.4, p50: 29.9, p75: 39.9 },
      { ageMin: 65, ageMax: 74, p25: 20.3, p50: 27, p75: 36 },
    ],
  },
  rhr: {
    female: [
      { ageMin: 20, ageMax: 29, p25: 61.4, p50: 66.6, p75: 71.8 },
      { ageMin: 30, ageMax: 39, p25: 61.8, p50: 67, p75: 72.2 },
      { ageMin: 40, ageMax: 49, p25: 62.2, p50: 67.4, p75: 72.6 },
      { ageMin: 50, ageMax: 59, p25: 61.1, p50: 66.3, p75: 71.5 },
      { ageMin: 60, ageMax: 69, p25: 60.1, p50: 65.3, p75: 70.5 },
      { ageMin: 70, ageMax: 79, p25: 59.1, p50: 64.3, p75: 69.5 },
      { ageMin: 80, ageMax: 89, p25: 57.8, p50: 63, p75: 68.2 },
    ],
    male: [
      { ageMin: 20, ageMax: 29, p25: 57, p50: 62.2, p75: 67.4 },
      { ageMin: 30, ageMax: 39, p25: 58.5, p50: 63.7, p75: 68.9 },
      { ageMin: 40, ageMax: 49, p25: 59.4, p50: 64.6, p75: 69.8 },
      { ageMin: 50, ageMax: 59, p25: 58.9, p50: 64.1, p75: 69.3 },
      { ageMin: 60, ageMax: 69, p25: 57.3, p50: 62.5, p75: 67.7 },
      { ageMin: 70, ageMax: 79, p25: 55.5, p50: 60.7, p75: 65.9 },
      { ageMin: 80, ageMax: 89, p25: 54.5, p50: 59.7, p75: 64.9 },
    ],
  },
  sleep: {
    female: [
      { ageMin: 20, ageMax: 34, p25: 364, p50: 406, p75: 435 },
      { ageMin: 35, ageMax: 49, p25: 336, p50: 394, p75: 426 },
      { ageMin: 50, ageMax: 64, p25: 324, p50: 375, p75: 429 },
      { ageMin: 65, ageMax: 120, p25: 294, p50: 368, p75: 426 },
    ],
    male: [
      { ageMin: 20, ageMax: 34, p25: 327, p50: 363, p75: 390 },
      { ageMin: 35, ageMax: 49, p25: 323, p50: 371, p75: 429 },
      { ageMin: 50, ageMax: 64, p25: 301, p50: 363, p75: 412 },
      { ageMin: 65, ageMax: 120, p25: 315, p50: 384, p75: 425 },
    ],
  },
}
