import type { Session } from '@contracts/records'
import type { DocumentDefinition } from '../document-storage'
import type { HealthCache } from './health-cache'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { z } from 'zod'
import { addPendingDays, listAffectedDays } from '@/domain/health/read-plan'
import { getSessionWindow } from '@/domain/logbook/sessions'
import { loadDocument, saveDocument } from '../document-storage'

/** The session windows that the cached days and read plans account for, each as `startMs/endMs`. */
const WINDOWS_DOCUMENT: DocumentDefinition<string[]> = { key: 'health/session-windows', schema: z.array(z.string().regex(/^\d+\/\d+$/)), migrations: [] }

export interface SessionTracker {
  /**
   * Queues the days around every session that was added, moved or deleted. It compares `sessions` with a stored
   * list, so a change is found whatever made it, and after a kill too.
   */
  queueAffectedDays: (sessions: readonly Session[]) => void
  clear: () => void
}

function toWindowKey(session: Session): string {
  const { startMs, endMs } = getSessionWindow(session)
  return `${startMs}/${endMs}`
}

function listWindowDays(windowKey: string): number[] {
  const [startMs, endMs] = windowKey.split('/').map(Number)
  return listAffectedDays({ startMs: startMs!, endMs: endMs! })
}

export function createSessionTracker(storage: KeyValueStorage, cache: HealthCache): SessionTracker {
  // The document is loaded at the first read, which keeps it out of the app's start.
  let tracked: { sessions: readonly Session[], windowKeys: Set<string> } | null = null

  function queueAffectedDays(sessions: readonly Session[]): void {
    if (sessions === tracked?.sessions)
      return
    const previousKeys = tracked?.windowKeys ?? new Set(loadDocument(storage, WINDOWS_DOCUMENT))
    const windowKeys = new Set(sessions.map(toWindowKey))
    const changedKeys = [...[...windowKeys].filter(key => !previousKeys.has(key)), ...[...previousKeys].filter(key => !windowKeys.has(key))]
    if (changedKeys.length > 0) {
      const days = changedKeys.flatMap(listWindowDays)
      const { health, ring } = cache.getPlans()
      // In this order, a kill between the two writes only queues the days twice.
      cache.saveChanges({}, { health: health && addPendingDays(health, days), ring: ring && addPendingDays(ring, days) })
      saveDocument(storage, WINDOWS_DOCUMENT, [...windowKeys])
    }
    tracked = { sessions, windowKeys }
  }

  return {
    queueAffectedDays,
    clear: () => {
      storage.remove(WINDOWS_DOCUMENT.key)
      tracked = null
    },
  }
}
