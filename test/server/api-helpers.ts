import type { SyncRequest, SyncResponse } from '@contracts/api'
import type { Session, Tombstone } from '@contracts/records'
import type { InMemoryServer } from '../fakes/in-memory-server'
import type { ApiResult, BackupApi } from '@/api/backup-api'
import { randomUUID } from 'node:crypto'
import { SYNC_PAGE_SIZE } from '@contracts/api'
import { createSession } from '../factories/records'

export type SignInApi = BackupApi & Pick<InMemoryServer, 'readLatestCode'>
export type Device = Awaited<ReturnType<typeof signInDevice>>

export const EMPTY_REQUEST: SyncRequest = { lastSyncAt: null, profile: null, enrollments: [], sessions: [] }

export function createEmail(): string {
  return `${randomUUID()}@example.com`
}

export function createSessions(count: number, overrides: Partial<Session> = {}): Session[] {
  return Array.from({ length: count }, () => createSession('2026-01-05T18:00', overrides))
}

/** Returns `row` with `changes`, written `delayMs` after it. */
export function editRow<Row extends { updatedAt: string }>(row: Row, changes: Partial<Row> = {}, delayMs = 1): Row {
  return { ...row, ...changes, updatedAt: new Date(Date.parse(row.updatedAt) + delayMs).toISOString() }
}

export function deleteRow({ id, updatedAt }: { id: string, updatedAt: string }, delayMs = 1): Tombstone {
  return editRow({ id, updatedAt, deleted: true as const }, {}, delayMs)
}

export function listSortedIds(rows: { id: string }[]): string[] {
  return rows.map(row => row.id).sort()
}

export function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000'
}

export function unwrapResult<Data>(result: ApiResult<Data>): Data {
  if (!result.ok)
    throw new Error(`Expected success, received ${result.failure.code}`)
  return result.data
}

export function getOutcome(result: ApiResult<unknown>): string {
  return result.ok ? 'ok' : result.failure.code
}

/** Returns how often each outcome occurs, such as `{ ok: 1, invalid_code: 4 }`. */
export function countOutcomes(results: ApiResult<unknown>[]): Record<string, number> {
  const counts: Record<string, number> = {}
  for (const outcome of results.map(getOutcome))
    counts[outcome] = (counts[outcome] ?? 0) + 1
  return counts
}

/** Requests a code for `email` and returns it. */
export async function receiveCode(api: SignInApi, email: string): Promise<string> {
  unwrapResult(await api.requestCode(email))
  return api.readLatestCode(email)
}

/** Signs in, and returns a client that keeps its cursor between requests. */
export async function signInDevice(api: SignInApi, email = createEmail()) {
  const { token, userId } = unwrapResult(await api.verifyCode(email, await receiveCode(api, email)))
  let lastSyncAt: string | null = null

  function attemptSync(fields: Partial<SyncRequest> = {}): Promise<ApiResult<SyncResponse>> {
    return api.syncRows(token, { ...EMPTY_REQUEST, lastSyncAt, ...fields })
  }

  async function syncRows(fields: Partial<SyncRequest> = {}): Promise<SyncResponse> {
    const response = unwrapResult(await attemptSync(fields))
    lastSyncAt = response.lastSyncAt
    return response
  }

  async function uploadSessions(sessions: SyncRequest['sessions']): Promise<void> {
    for (let index = 0; index < sessions.length; index += SYNC_PAGE_SIZE)
      await syncRows({ sessions: sessions.slice(index, index + SYNC_PAGE_SIZE) })
  }

  /** Returns the sessions of every page after the cursor. */
  async function pullSessions(): Promise<SyncResponse['sessions']> {
    const { sessions, hasMore } = await syncRows()
    return hasMore ? [...sessions, ...await pullSessions()] : sessions
  }

  return { email, token, userId, attemptSync, syncRows, uploadSessions, pullSessions }
}

/** Signs in twice to one new account. */
export async function signInTwoDevices(api: SignInApi): Promise<[Device, Device]> {
  const first = await signInDevice(api)
  return [first, await signInDevice(api, first.email)]
}
