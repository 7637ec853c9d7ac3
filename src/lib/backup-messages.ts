import type { BackupFailure } from '@/api/api-error'
import { toBackupFailure } from '@/api/api-error'
import { formatDuration } from './format'

const SERVER_MESSAGE = 'The backup service isn’t responding properly. Try again in a few minutes.'

const MESSAGES: Record<Exclude<BackupFailure['code'], 'rate_limited'>, string> = {
  offline: 'No connection. Check your internet and try again.',
  invalid_code: 'That code is wrong or has expired. Check the newest email, or send a new code.',
  mail_failed: 'We couldn’t send the email. Check the address and try again.',
  unauthorized: 'Your sign-in has expired. Sign in again first.',
  account_full: 'Your backup is full. Delete sessions you no longer need to make room.',
  device: 'Couldn’t save to this phone. Free up some space and try again.',
  invalid_request: SERVER_MESSAGE,
  request_too_large: SERVER_MESSAGE,
  not_found: SERVER_MESSAGE,
  unavailable: SERVER_MESSAGE,
  internal: SERVER_MESSAGE,
}

export function describeFailure(failure: BackupFailure): string {
  if (failure.code === 'rate_limited')
    return `Too many attempts. Try again in ${formatDuration(Math.max(1, Math.ceil(failure.retryAfterSeconds / 60)))}.`
  return MESSAGES[failure.code]
}

/** Returns the message for the `error` of a mutation, or undefined when it has none. */
export function describeError(error: Error | null): string | undefined {
  return error ? describeFailure(toBackupFailure(error)) : undefined
}
