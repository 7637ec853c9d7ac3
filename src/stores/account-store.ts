import type { StoreApi } from 'zustand/vanilla'
import type { AccountContext, AccountDependencies } from './sync/account-context'
import type { Account } from './sync/account-document'
import type { SignInFlow } from './sync/sign-in-flow'
import type { SyncStatus } from './sync/sync-loop'
import { createStore } from 'zustand/vanilla'
import { unwrapResult } from '@/api/api-error'
import { leaveAccount } from '@/domain/sync/join-account'
import { loadDocument, saveDocument } from './document-storage'
import { requireApi, requireToken } from './sync/account-context'
import { ACCOUNT_DOCUMENT, isSignedIn, SIGNED_OUT } from './sync/account-document'
import { createSignInFlow } from './sync/sign-in-flow'
import { syncAccount } from './sync/sync-account'
import { createSyncLoop } from './sync/sync-loop'

export interface AccountState extends Account, SyncStatus, SignInFlow {
  /** Resolves when the sync ends. It never rejects: the outcome is in `failure` and `isExpired`. */
  syncNow: () => Promise<void>
  /** Syncs after each change and retries each failure, until the returned function is called. */
  startAutoSync: () => () => void
  /** Works offline, and keeps the logs and their queue. Throws, and changes nothing, when the write fails. */
  signOut: () => void
  /** Erases the backup and signs out; the phone's logs stay. Rejects with an `ApiError` unless the server confirms. */
  deleteAccount: () => Promise<void>
  reset: () => void
}

export type AccountStore = StoreApi<AccountState>

async function discardToken({ api, tokenStorage }: AccountContext): Promise<void> {
  const token = await tokenStorage.getToken()
  if (token === null)
    return
  void api?.signOut(token)
  await tokenStorage.removeToken()
}

export function createAccountStore(dependencies: AccountDependencies): AccountStore {
  const { storage, logbookStore } = dependencies

  return createStore<AccountState>((set, get) => {
    function updateAccount(changes: Partial<Account>): void {
      const { email, userId, isExpired, lastBackupAt } = { ...get(), ...changes }
      saveDocument(storage, ACCOUNT_DOCUMENT, { email, userId, isExpired, lastBackupAt })
      set(changes)
    }

    const context: AccountContext = { ...dependencies, getAccount: get, updateAccount }
    const signInFlow = createSignInFlow(context)
    let isDeleting = false
    const syncLoop = createSyncLoop({
      sync: async assertActive => isDeleting ? undefined : syncAccount(context, assertActive),
      hasPendingChanges: () => isSignedIn(get()) && logbookStore.getState().logbook.unsentIds.length > 0,
      onStatusChange: set,
    })

    function signOut(): void {
      storage.remove(ACCOUNT_DOCUMENT.key)
      syncLoop.cancelSync()
      signInFlow.cancelSignIn()
      set(SIGNED_OUT)
      // Without the document the token is never sent again, so a keychain error cannot undo the sign-out.
      discardToken(context).catch(() => {})
    }

    async function deleteAccount(): Promise<void> {
      const { userId } = get()
      isDeleting = true
      syncLoop.cancelSync()
      try {
        unwrapResult(await requireApi(context).deleteAccount(await requireToken(context)))
      }
      catch (error) {
        isDeleting = false
        // Replaces the cancelled sync. If the token was refused, this sync also records the expiry.
        void syncLoop.runSync()
        throw error
      }
      isDeleting = false
      if (get().userId === userId)
        signOut()
      logbookStore.getState().updateLogbook(logbook => logbook.account?.userId === userId ? leaveAccount(logbook) : logbook)
    }

    return {
      ...loadDocument(storage, ACCOUNT_DOCUMENT) ?? SIGNED_OUT,
      ...signInFlow,
      isSyncing: false,
      failure: null,
      syncNow: syncLoop.runSync,
      startAutoSync: () => {
        syncLoop.setAutomatic(true)
        const unsubscribe = logbookStore.subscribe(syncLoop.scheduleSync)
        return () => {
          unsubscribe()
          syncLoop.setAutomatic(false)
        }
      },
      signOut,
      deleteAccount,
      reset: signOut,
    }
  })
}
