import type { ReactNode } from 'react'
import { ProgressBar } from '@/components/ui/progress-bar'

/** Renders nothing unless history is being read. */
export function ReadProgress({ progress }: { progress: number | null }): ReactNode {
  return progress === null ? null : <ProgressBar fraction={progress} color="text" label="History read" />
}
