import type { Generated, Kysely } from 'kysely'
import type { Buffer } from 'node:buffer'
import type { KeyedRow } from '../sync/keyed-rows'

interface Tables {
  accounts: {
    id: Generated<string>
    email: string
    last_sync_at: Date
    live_row_count: Generated<number>
    row_count: Generated<number>
    checksum: Generated<number>
  }
  account_rows: {
    account_id: string
    kind: KeyedRow['kind']
    id: string
    synced_at: Date
    content: KeyedRow['content']
  }
  tokens: {
    token_hash: Buffer
    account_id: string
    expires_at: Date
  }
  sign_in_codes: {
    email: string
    salt: Buffer
    code_hash: Buffer
    attempt_count: number
    expires_at: Date
  }
  rate_limit_events: {
    id: Generated<string>
    key_hash: Buffer
    created_at: Date
  }
}

export type Database = Kysely<Tables>
