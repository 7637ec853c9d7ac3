import { z } from 'zod'

import { enrollmentRowSchema, instantSchema, profileSchema, sessionRowSchema } from './records'

/** The most enrollments plus sessions in one sync request, and the most rows in one page of a response. */
export const SYNC_PAGE_SIZE = 500
export const CODE_LENGTH = 6
export const CODE_LIFETIME_MINUTES = 10

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email())
const codeSchema = z.string().max(32).overwrite(code => code.replace(/[\s-]/g, '')).regex(new RegExp(`^\\d{${CODE_LENGTH}}$`))

/** POST /auth/code answers 204. */
export const codeRequestSchema = z.object({ email: emailSchema })

/** POST /auth/verify */
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema })
export const verifyResponseSchema = z.object({ token: z.string(), userId: z.uuid() })

const rowSetFields = {
  profile: profileSchema.nullable(),
  enrollments: z.array(enrollmentRowSchema),
  sessions: z.array(sessionRowSchema),
}

/** POST /sync. `lastSyncAt` is the cursor of the previous response, or null for the first request. */
export const syncRequestSchema = z.object({ lastSyncAt: instantSchema.nullable(), ...rowSetFields })

/**
 * A response acknowledges every row of the request. It holds one page of the rows changed after the
 * request's cursor, plus the server's version of each uploaded row that did not win.
 */
export const syncResponseSchema = z.object({
  lastSyncAt: instantSchema,
  hasMore: z.boolean(),
  /** Covers all of the account's rows. After the last page, a device with nothing unsent computes the same value. */
  checksum: z.int32(),
  ...rowSetFields,
})

const errorCodeSchema = z.enum([
  'invalid_request',
  'invalid_code',
  'unauthorized',
  'not_found',
  'rate_limited',
  'request_too_large',
  'account_full',
  'mail_failed',
  'unavailable',
  'internal',
])

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  retryAfterSeconds: z.int().optional(),
})

export type VerifyResponse = z.infer<typeof verifyResponseSchema>
export type SyncRequest = z.infer<typeof syncRequestSchema>
export type SyncResponse = z.infer<typeof syncResponseSchema>
export type ErrorCode = z.infer<typeof errorCodeSchema>
export type ErrorResponse = z.infer<typeof errorResponseSchema>
