import type { Migration } from 'kysely'
import { sql } from 'kysely'

export const createTables: Migration = {
  async up(database) {
    await sql`
      create table accounts (
        id uuid primary key default gen_random_uuid(),
        email text not null unique,
        -- The greatest synced_at of the account's rows, or its creation time.
        last_sync_at timestamptz(3) not null,
        live_row_count integer not null default 0,
        row_count integer not null default 0,
        checksum integer not null default 0
      );

      create table account_rows (
        account_id uuid not null references accounts on delete cascade,
        kind text not null check (kind in ('profile', 'enrollment', 'session')),
        id uuid not null,
        -- Distinct within an account, so that it can serve as a page cursor.
        synced_at timestamptz(3) not null,
        -- json keeps the escapes of NUL and of lone surrogates, which jsonb rejects.
        content json not null,
        primary key (account_id, kind, id)
      );
      create index on account_rows (account_id, synced_at);

      create table tokens (
        token_hash bytea primary key,
        account_id uuid not null references accounts on delete cascade,
        expires_at timestamptz not null
      );
      create index on tokens (account_id);

      create table sign_in_codes (
        email text primary key,
        salt bytea not null,
        code_hash bytea not null,
        attempt_count integer not null,
        expires_at timestamptz not null
      );

      create table rate_limit_events (
        id bigint primary key generated always as identity,
        key_hash bytea not null,
        created_at timestamptz not null
      );
      create index on rate_limit_events (key_hash, created_at);
    `.execute(database)
  },
}
