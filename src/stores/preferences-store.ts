import type { StoreApi } from 'zustand/vanilla'
import type { DocumentDefinition } from './document-storage'
import type { Preferences } from '@/domain/preferences'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { createStore } from 'zustand/vanilla'
import { DEFAULT_PREFERENCES, preferencesSchema } from '@/domain/preferences'
import { loadDocument, saveDocument } from './document-storage'

const PREFERENCES_DOCUMENT: DocumentDefinition<Preferences> = { key: 'preferences', schema: preferencesSchema, migrations: [] }

export interface PreferencesState {
  preferences: Preferences
  savePreferences: (changes: Partial<Preferences>) => void
  reset: () => void
}

export type PreferencesStore = StoreApi<PreferencesState>

export function createPreferencesStore({ storage }: { storage: KeyValueStorage }): PreferencesStore {
  return createStore<PreferencesState>((set, get) => ({
    preferences: loadDocument(storage, PREFERENCES_DOCUMENT) ?? DEFAULT_PREFERENCES,
    savePreferences: (changes) => {
      const preferences = { ...get().preferences, ...changes }
      saveDocument(storage, PREFERENCES_DOCUMENT, preferences)
      set({ preferences })
    },
    reset: () => {
      storage.remove(PREFERENCES_DOCUMENT.key)
      set({ preferences: DEFAULT_PREFERENCES })
    },
  }))
}
