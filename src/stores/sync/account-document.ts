import type { DocumentDefinition } from '@/stores/document-storage'
import { instantSchema } from '@contracts/records'
import { z } from 'zod'

const accountSchema = z.object({
  email: z.string().nullable(),
  userId: z.string().nullable(),
  /** The server refused the token. Nothing syncs until the next sign-in. */
  isExpired: z.boolean(),
  /** When a sync last completed, by this phone's clock. It is shown, and never used as a cursor. */
  lastBackupAt: instantSchema.nullable(),
})

export type Account = z.infer<typeof accountSchema>

export const SIGNED_OUT: Account = { email: null, userId: null, isExpired: false, lastBackupAt: null }

/** Returns whether the account has a token that the server has not refused. */
export function isSignedIn(account: Account): boolean {
  return account.userId !== null && !account.isExpired
}

/**
 * This document, not the token, decides whether the phone is signed in. An uninstall erases it, so a
 * token left in the iOS keychain cannot sign a fresh install in.
 */
export const ACCOUNT_DOCUMENT: DocumentDefinition<Account> = { key: 'account', schema: accountSchema, migrations: [] }
