import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { z } from 'zod'

export interface DocumentDefinition<Data> {
  key: string
  schema: z.ZodType<Data>
  /** `migrations[n]` converts version n + 1 to version n + 2. The current version is their count plus one. */
  migrations: readonly ((data: unknown) => unknown)[]
}

export interface UnreadableDocument {
  key: string
  text: string
}

const UNREADABLE_KEY_PREFIX = 'unreadable/'
const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() })

/** Returns null when `text` is not JSON, has a newer version or fails the schema. */
function parseDocument<Data>(text: string, { schema, migrations }: DocumentDefinition<Data>): Data | null {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text))
    if (version > migrations.length + 1)
      return null
    return schema.parse(migrations.slice(version - 1).reduce((migrated, migrate) => migrate(migrated), data))
  }
  catch {
    return null
  }
}

export function listUnreadableDocuments(storage: KeyValueStorage): UnreadableDocument[] {
  return storage.getAllKeys()
    .filter(key => key.startsWith(UNREADABLE_KEY_PREFIX))
    .map(key => ({ key, text: storage.getString(key) ?? '' }))
}

/**
 * Returns the stored document, or null when there is none. An unreadable document moves to a key of
 * its own, where no write reaches it. If that move fails this throws, so the original is not overwritten.
 */
export function loadDocument<Data>(storage: KeyValueStorage, definition: DocumentDefinition<Data>): Data | null {
  const text = storage.getString(definition.key)
  if (text === undefined)
    return null
  const data = parseDocument(text, definition)
  if (data === null) {
    storage.set(`${UNREADABLE_KEY_PREFIX}${definition.key}/${listUnreadableDocuments(storage).length}`, text)
    storage.remove(definition.key)
  }
  return data
}

/** Stores `data` in one write. Throws when the write fails; callers update their state afterwards. */
export function saveDocument<Data>(storage: KeyValueStorage, definition: DocumentDefinition<Data>, data: Data): void {
  storage.set(definition.key, JSON.stringify({ version: definition.migrations.length + 1, data }))
}
