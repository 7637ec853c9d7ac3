import type { EnrollmentRow, Profile, RowSet, SessionRow } from '../../contracts/records'
import { compareRowVersions } from '../../contracts/last-write-wins'

/** Each device creates its own profile id, so the profile is stored under a fixed one. */
const PROFILE_ROW_ID = '00000000-0000-0000-0000-000000000000'

/** A row of any kind. `kind` and `id` identify it within an account. */
export type KeyedRow = { id: string } & (
  | { kind: 'profile', content: Profile }
  | { kind: 'enrollment', content: EnrollmentRow }
  | { kind: 'session', content: SessionRow }
)

export type StoredRow = KeyedRow & { syncedAt: Date }

export function getRowKey(row: KeyedRow): string {
  return `${row.kind}:${row.id}`
}

/** Of several rows with one key, keeps the winner. */
export function toKeyedRows({ profile, enrollments, sessions }: RowSet): KeyedRow[] {
  const rows: KeyedRow[] = [
    ...(profile ? [{ kind: 'profile', id: PROFILE_ROW_ID, content: profile } as const] : []),
    ...enrollments.map(content => ({ kind: 'enrollment', id: content.id, content } as const)),
    ...sessions.map(content => ({ kind: 'session', id: content.id, content } as const)),
  ]
  const rowsByKey = new Map<string, KeyedRow>()
  for (const row of rows) {
    const duplicate = rowsByKey.get(getRowKey(row))
    if (!duplicate || compareRowVersions(row.content, duplicate.content) > 0)
      rowsByKey.set(getRowKey(row), row)
  }
  return [...rowsByKey.values()]
}

export function toRowSet(rows: KeyedRow[]): RowSet {
  return {
    profile: rows.find(row => row.kind === 'profile')?.content ?? null,
    enrollments: rows.filter(row => row.kind === 'enrollment').map(row => row.content),
    sessions: rows.filter(row => row.kind === 'session').map(row => row.content),
  }
}
