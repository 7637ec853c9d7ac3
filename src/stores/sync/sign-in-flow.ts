import type { VerifyResponse } from '@contracts/api'
import type { AccountContext } from './account-context'
import { unwrapResult } from '@/api/api-error'
import { holdsOtherAccountLogs } from '@/domain/sync/join-account'
import { requireApi } from './account-context'
import { isSignedIn } from './account-document'

/** `merge_required`: the phone holds another account's logs, and waits for `confirmMerge` or `cancelSignIn`. */
export type SignInOutcome = 'signed_in' | 'merge_required' | 'cancelled'

/** A failed request rejects with an `ApiError`. Signing in starts no sync: the caller awaits `syncNow`. */
export interface SignInFlow {
  requestCode: (email: string) => Promise<void>
  verifyCode: (email: string, code: string) => Promise<SignInOutcome>
  confirmMerge: () => Promise<SignInOutcome>
  /** Abandons the sign-in in progress, if any, and revokes its token. */
  cancelSignIn: () => void
}

interface SignInAttempt {
  email: string
  credentials?: VerifyResponse
}

export function createSignInFlow(context: AccountContext): SignInFlow {
  const { api, tokenStorage, logbookStore, getAccount, updateAccount } = context
  let activeAttempt: SignInAttempt | null = null

  function revokeToken(attempt: SignInAttempt | null): void {
    if (attempt?.credentials)
      void api?.signOut(attempt.credentials.token)
  }

  function cancelSignIn(): void {
    revokeToken(activeAttempt)
    activeAttempt = null
  }

  async function completeSignIn(): Promise<SignInOutcome> {
    const attempt = activeAttempt
    if (!attempt?.credentials)
      return 'cancelled'
    const { token, userId } = attempt.credentials
    // The document is signed out or expired here, so a kill between these two writes leaves the token unused.
    await tokenStorage.saveToken(token)
    if (activeAttempt !== attempt)
      return 'cancelled'
    const previous = getAccount()
    updateAccount({ email: attempt.email, userId, isExpired: false, lastBackupAt: previous.userId === userId ? previous.lastBackupAt : null })
    activeAttempt = null
    return 'signed_in'
  }

  return {
    requestCode: async email => unwrapResult(await requireApi(context).requestCode(email)),
    verifyCode: async (email, code) => {
      if (isSignedIn(getAccount()))
        throw new Error('verifyCode requires a signed-out or expired account')
      cancelSignIn()
      const attempt: SignInAttempt = { email }
      activeAttempt = attempt
      attempt.credentials = unwrapResult(await requireApi(context).verifyCode(email, code))
      if (activeAttempt !== attempt) {
        revokeToken(attempt)
        return 'cancelled'
      }
      return holdsOtherAccountLogs(logbookStore.getState().logbook, attempt.credentials.userId) ? 'merge_required' : completeSignIn()
    },
    confirmMerge: completeSignIn,
    cancelSignIn,
  }
}
