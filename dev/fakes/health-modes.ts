import type { HealthPermission, HealthSource } from '@/services/health/health-source'
import { MS_PER_DAY } from '@/domain/dates'
import { HealthReadError } from '@/services/health/health-read-error'

export const HEALTH_MODES = ['normal', 'slow', 'empty', 'partial', 'unavailable', 'update_required', 'rate_limited', 'failing'] as const
export type HealthMode = typeof HEALTH_MODES[number]

const SLOW_HISTORY_AGE_MS = 120 * MS_PER_DAY
const SLOW_READ_DELAY_MS = 5000

function fixPermission(permission: HealthPermission): Partial<HealthSource> {
  return { getPermission: async () => permission, requestPermission: async () => permission }
}

const STORE_LISTING = { name: 'Health Connect', openStoreListing: async () => console.log('A phone opens Google Play here.') }

const MODE_OVERRIDES: Record<HealthMode, (source: HealthSource) => Partial<HealthSource>> = {
  normal: () => ({}),
  slow: source => ({
    readSamples: async (range) => {
      if (range.endMs < Date.now() - SLOW_HISTORY_AGE_MS)
        await new Promise(resolve => setTimeout(resolve, SLOW_READ_DELAY_MS))
      return source.readSamples(range)
    },
  }),
  empty: () => ({ name: 'Apple Health', hiddenDenialPath: 'Health › your profile › Apps › Afterheat', readSamples: async () => [] }),
  partial: source => ({ ...fixPermission('partial'), readSamples: async range => (await source.readSamples(range)).filter(({ kind }) => kind === 'sleep') }),
  unavailable: () => ({ ...fixPermission('unavailable'), ...STORE_LISTING }),
  update_required: () => ({ ...fixPermission('update_required'), ...STORE_LISTING }),
  rate_limited: () => ({ name: 'Health Connect', readSamples: () => Promise.reject(new HealthReadError('rate_limited')) }),
  failing: () => ({ readSamples: () => Promise.reject(new Error('Health store read failed: mode=failing')) }),
}

/** Makes `source` behave as a phone's health store does in `mode`. */
export function applyHealthMode(source: HealthSource, mode: HealthMode): HealthSource {
  return { ...source, ...MODE_OVERRIDES[mode](source) }
}
