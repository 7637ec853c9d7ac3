import type { DocumentDefinition } from '../document-storage'
import type { OffsetHistory } from '@/domain/health/offset-history'
import type { OffsetLookup } from '@/domain/health/wall-clock'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { extendOffsetHistory, getRecordedOffset, offsetHistorySchema } from '@/domain/health/offset-history'
import { loadDocument, saveDocument } from '../document-storage'

const OFFSETS_DOCUMENT: DocumentDefinition<OffsetHistory> = { key: 'health/utc-offsets', schema: offsetHistorySchema, migrations: [] }

export interface OffsetTracker {
  /** Stores the phone's UTC offsets through now, and returns their lookup. Throws when the write fails. */
  recordOffsets: () => OffsetLookup
  clear: () => void
}

export function createOffsetTracker(storage: KeyValueStorage): OffsetTracker {
  return {
    recordOffsets: () => {
      const stored = loadDocument(storage, OFFSETS_DOCUMENT)
      const history = extendOffsetHistory(stored, Date.now())
      if (history.endMs !== stored?.endMs)
        saveDocument(storage, OFFSETS_DOCUMENT, history)
      return timeMs => getRecordedOffset(history, timeMs)
    },
    clear: () => storage.remove(OFFSETS_DOCUMENT.key),
  }
}
