import { useEffect, useState } from 'react'
import { MS_PER_SECOND } from '@/domain/dates'

/** Counts down from mount by the clock, so time spent in another app counts too. */
export function useCountdown(totalSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds)

  useEffect(() => {
    const startMs = Date.now()
    const intervalId = setInterval(() => {
      const seconds = Math.max(0, totalSeconds - Math.round((Date.now() - startMs) / MS_PER_SECOND))
      setRemainingSeconds(seconds)
      if (seconds === 0)
        clearInterval(intervalId)
    }, MS_PER_SECOND)
    return () => clearInterval(intervalId)
  }, [totalSeconds])

  return remainingSeconds
}
