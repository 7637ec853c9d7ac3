import type { SyncRequest } from '@contracts/api'
import type { ApiResult, BackupApi } from '@/api/backup-api'

export interface FakeNetwork {
  /** `drop_responses`: the server applies each request and the phone hears nothing. */
  mode: 'online' | 'offline' | 'drop_responses' | 'hold_responses'
  api: BackupApi
  /** Every sync request that the phone tried to send. */
  syncRequests: { token: string, request: SyncRequest }[]
  /** Delivers the held responses and goes online. */
  releaseResponses: () => void
  /** Never delivers the held responses, as when the app is killed. */
  discardResponses: () => void
}

/** The connection between one phone and `server`. */
export function createFakeNetwork(server: BackupApi): FakeNetwork {
  const heldResponses: (() => void)[] = []

  const network: FakeNetwork = {
    mode: 'online',
    syncRequests: [],
    releaseResponses: () => {
      network.mode = 'online'
      heldResponses.splice(0).forEach(release => release())
    },
    discardResponses: () => heldResponses.splice(0),
    api: {
      requestCode: email => transmit(() => server.requestCode(email)),
      verifyCode: (email, code) => transmit(() => server.verifyCode(email, code)),
      syncRows: (token, request) => {
        network.syncRequests.push({ token, request })
        return transmit(() => server.syncRows(token, request))
      },
      signOut: token => transmit(() => server.signOut(token)),
      deleteAccount: token => transmit(() => server.deleteAccount(token)),
    },
  }

  async function transmit<Data>(send: () => Promise<ApiResult<Data>>): Promise<ApiResult<Data>> {
    const { mode } = network
    const release = mode === 'hold_responses' ? new Promise<void>(resolve => heldResponses.push(resolve)) : undefined
    const result = mode === 'offline' ? null : await send()
    await release
    return result && mode !== 'drop_responses' ? result : { ok: false, failure: { code: 'offline' } }
  }

  return network
}
