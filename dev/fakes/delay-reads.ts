import type { HealthSource } from '@/services/health/health-source'

const READ_DELAY_MS = 15

/** Makes each read yield to the event loop, as a native call does, so that the screen paints during a long first read. */
export function delayReads(source: HealthSource): HealthSource {
  return {
    ...source,
    readSamples: async (range) => {
      await new Promise(resolve => setTimeout(resolve, READ_DELAY_MS))
      return source.readSamples(range)
    },
  }
}
