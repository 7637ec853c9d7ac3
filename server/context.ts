import type { Mailer } from './auth/mailer'
import type { Database } from './database/schema'

/** The dependencies of a request. */
export interface Context {
  database: Database
  mailer: Mailer
  getNowMs: () => number
}
