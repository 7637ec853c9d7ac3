import type { Session, SessionRow } from '@contracts/records'
import type { StoreApi } from 'zustand/vanilla'
import type { DocumentDefinition } from './document-storage'
import type { DateKey } from '@/domain/dates'
import type { EditContext, ProfileSettings, ProtocolChoice } from '@/domain/logbook/edits'
import type { Logbook } from '@/domain/logbook/logbook'
import type { SessionDraft } from '@/domain/logbook/sessions'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { enrollmentSchema, profileSchema, sessionSchema } from '@contracts/records'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { createSessionRow, createTombstone, moveFirstStartDate, saveProfile, startEnrollment } from '@/domain/logbook/edits'
import { EMPTY_LOGBOOK, logbookSchema } from '@/domain/logbook/logbook'
import { putUnsentRows } from '@/domain/logbook/put-rows'
import { loadDocument, saveDocument } from './document-storage'

// Every start validates every session. Without a JIT the compiled schema is five times as fast.
const LOGBOOK_DOCUMENT: DocumentDefinition<Logbook> = { key: 'logbook', schema: z.compile(logbookSchema), migrations: [] }

/** Every action throws, and changes nothing, when its input is invalid or the write fails. */
export interface LogbookState {
  logbook: Logbook
  /** Commits the result of `update` in one write. The caller has validated the rows that it adds. */
  updateLogbook: (update: (logbook: Logbook) => Logbook) => void
  saveProfile: (changes: Partial<ProfileSettings>) => void
  startEnrollment: (choice: ProtocolChoice) => void
  moveFirstStartDate: (startDate: DateKey) => void
  /** Creates or replaces session `id`, so a repeated call with one id saves one session. */
  saveSession: (id: string, draft: SessionDraft) => void
  /** Returns a function that undoes the delete. */
  deleteSession: (session: Session) => () => void
  reset: () => void
}

export type LogbookStore = StoreApi<LogbookState>

export function createLogbookStore({ storage, createId }: { storage: KeyValueStorage, createId: () => string }): LogbookStore {
  return createStore<LogbookState>((set, get) => {
    const createContext = (): EditContext => ({ nowMs: Date.now(), createId })

    function updateLogbook(update: (logbook: Logbook) => Logbook): void {
      const logbook = update(get().logbook)
      if (logbook === get().logbook)
        return
      saveDocument(storage, LOGBOOK_DOCUMENT, logbook)
      set({ logbook })
    }

    /** One invalid row would make the whole document unreadable at the next start. */
    function commitSettings(logbook: Logbook): void {
      profileSchema.nullable().parse(logbook.profile)
      enrollmentSchema.array().parse(logbook.enrollments)
      updateLogbook(() => logbook)
    }

    function findSessionRow(id: string): SessionRow | undefined {
      const { sessions, sessionTombstones } = get().logbook
      return sessions.find(row => row.id === id) ?? sessionTombstones.find(row => row.id === id)
    }

    function putSession(id: string, draft: SessionDraft, previous?: { updatedAt: string }): void {
      const session = sessionSchema.parse(createSessionRow(id, draft, Date.now(), previous))
      updateLogbook(logbook => putUnsentRows(logbook, { sessions: [session] }))
    }

    return {
      logbook: loadDocument(storage, LOGBOOK_DOCUMENT) ?? EMPTY_LOGBOOK,
      updateLogbook,
      saveProfile: changes => commitSettings(saveProfile(get().logbook, changes, createContext())),
      startEnrollment: choice => commitSettings(startEnrollment(get().logbook, choice, createContext())),
      moveFirstStartDate: startDate => commitSettings(moveFirstStartDate(get().logbook, startDate, Date.now())),
      saveSession: (id, draft) => putSession(id, draft, findSessionRow(id)),
      deleteSession: (session) => {
        const tombstone = createTombstone(findSessionRow(session.id) ?? session, Date.now())
        updateLogbook(logbook => putUnsentRows(logbook, { sessions: [tombstone] }))
        // A sync can purge the tombstone before the undo, which must still be stamped after it.
        return () => putSession(session.id, session, findSessionRow(session.id) ?? tombstone)
      },
      reset: () => {
        storage.remove(LOGBOOK_DOCUMENT.key)
        set({ logbook: EMPTY_LOGBOOK })
      },
    }
  })
}
