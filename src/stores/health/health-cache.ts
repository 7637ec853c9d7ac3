import type { DocumentDefinition } from '../document-storage'
import type { HealthDays } from '@/domain/health/health-days'
import type { DayChanges } from '@/domain/health/merge-days'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { dateKeySchema } from '@contracts/records'
import { z } from 'zod'
import { applyDayChanges } from '@/domain/health/merge-days'
import { readPlanSchema } from '@/domain/health/read-plan'
import { loadDocument, saveDocument } from '../document-storage'
import { dayTableSchema, decodeDayTable, encodeDayTable } from './day-table'

/** The journal is folded into a new snapshot when it would hold more dates than this. */
const MAX_JOURNAL_DATE_COUNT = 120

/** A plan is null until the health store is first read, and while no ring is connected. */
const readPlansSchema = z.object({ health: readPlanSchema.nullable(), ring: readPlanSchema.nullable() })
const snapshotSchema = z.object({ revision: z.int(), table: dayTableSchema, plans: readPlansSchema })
/** The dates that changed since the snapshot of the same `revision`. */
const journalSchema = snapshotSchema.extend({ changedDates: z.array(dateKeySchema) })

export type ReadPlans = z.infer<typeof readPlansSchema>

const SNAPSHOT_DOCUMENT: DocumentDefinition<z.infer<typeof snapshotSchema>> = { key: 'health/snapshot', schema: snapshotSchema, migrations: [] }
const JOURNAL_DOCUMENT: DocumentDefinition<z.infer<typeof journalSchema>> = { key: 'health/journal', schema: journalSchema, migrations: [] }

const NO_PLANS: ReadPlans = { health: null, ring: null }

/** Each save is one write, which holds days and plans together. A failed save throws and changes nothing. */
export interface HealthCache {
  getDays: () => HealthDays
  getPlans: () => ReadPlans
  /** Normally writes only the journal, so its cost does not grow with history. */
  saveChanges: (changes: DayChanges, plans: ReadPlans) => void
  saveSnapshot: (days: HealthDays, plans: ReadPlans) => void
  clear: () => void
}

interface CacheContent {
  days: HealthDays
  plans: ReadPlans
  revision: number
  journalChanges: DayChanges
}

const EMPTY_CONTENT: CacheContent = { days: {}, plans: NO_PLANS, revision: 0, journalChanges: {} }

function loadContent(storage: KeyValueStorage): CacheContent {
  const snapshot = loadDocument(storage, SNAPSHOT_DOCUMENT)
  const journal = loadDocument(storage, JOURNAL_DOCUMENT)
  const content = snapshot ? { ...EMPTY_CONTENT, days: decodeDayTable(snapshot.table), revision: snapshot.revision } : EMPTY_CONTENT
  // When either document was unreadable the plans are dropped, so the next read restores what it held.
  if (!journal)
    return content
  if (snapshot && journal.revision < snapshot.revision)
    return { ...content, plans: snapshot.plans }
  const journalChanges = { ...Object.fromEntries(journal.changedDates.map(date => [date, []])), ...decodeDayTable(journal.table) }
  const plans = journal.revision === content.revision ? journal.plans : NO_PLANS
  return { days: applyDayChanges(content.days, journalChanges), plans, revision: journal.revision, journalChanges }
}

export function createHealthCache(storage: KeyValueStorage): HealthCache {
  let content = loadContent(storage)

  function saveSnapshot(days: HealthDays, plans: ReadPlans): void {
    const revision = content.revision + 1
    saveDocument(storage, SNAPSHOT_DOCUMENT, { revision, table: encodeDayTable(days), plans })
    content = { days, plans, revision, journalChanges: {} }
  }

  function saveChanges(changes: DayChanges, plans: ReadPlans): void {
    const days = applyDayChanges(content.days, changes)
    const journalChanges = { ...content.journalChanges, ...changes }
    const changedDates = Object.keys(journalChanges)
    if (changedDates.length > MAX_JOURNAL_DATE_COUNT)
      return saveSnapshot(days, plans)
    saveDocument(storage, JOURNAL_DOCUMENT, { revision: content.revision, table: encodeDayTable(journalChanges), plans, changedDates })
    content = { ...content, days, plans, journalChanges }
  }

  return {
    getDays: () => content.days,
    getPlans: () => content.plans,
    saveChanges,
    saveSnapshot,
    clear: () => {
      storage.remove(JOURNAL_DOCUMENT.key)
      storage.remove(SNAPSHOT_DOCUMENT.key)
      content = EMPTY_CONTENT
    },
  }
}
