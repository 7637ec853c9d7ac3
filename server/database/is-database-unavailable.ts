import { DatabaseError } from 'pg'

/** Connection exception, insufficient resources, operator intervention, and a write sent to a standby. */
const TRANSIENT_SQLSTATE = /^(?:08|53|57|25006)/
const SOCKET_ERROR_CODE = /^E(?:CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|NOENT|AI_AGAIN)/
/** pg gives its own connection errors no code. */
const DRIVER_MESSAGE = /^(?:Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded)/

/** Returns whether a query failed because PostgreSQL could not be reached or could not serve it for now. */
export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  if (error instanceof DatabaseError)
    return TRANSIENT_SQLSTATE.test(error.code ?? '')
  return SOCKET_ERROR_CODE.test(error.code ?? '') || DRIVER_MESSAGE.test(error.message)
}
