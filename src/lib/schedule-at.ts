import { MS_PER_DAY } from '@/domain/dates'

/** setTimeout overflows above 2^31 ms, about 25 days. */
const MAX_DELAY_MS = MS_PER_DAY

/** Calls `callback` once the clock reaches `timeMs`. Returns the function that cancels the call. */
export function scheduleAt(timeMs: number, callback: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined

  function checkTime(): void {
    const remainingMs = timeMs - Date.now()
    if (remainingMs > 0)
      timeoutId = setTimeout(checkTime, Math.min(remainingMs, MAX_DELAY_MS))
    else
      callback()
  }

  checkTime()
  return () => clearTimeout(timeoutId)
}
