import type { ReceivedMail } from '../../dev/server/smtp-sink'
import { emailSchema } from '../../contracts/api'
import { startBackend } from '../../dev/server/start-backend'
import { createTestDatabase } from './test-database'

interface TestBackendOptions {
  /** Defaults to a free port. */
  port?: number
  /** Further variables of the server. */
  environment?: Record<string, string>
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>

/** Runs the real server on a throwaway database, with SMTP on loopback and CORS. */
export async function startTestBackend({ port = 0, environment }: TestBackendOptions = {}) {
  const database = await createTestDatabase()
  const mails: ReceivedMail[] = []
  const logLines: string[] = []
  let clockOffsetMs = 0
  let isMailFailing = false

  const backend = await startBackend({
    environment: { DATABASE_URL: database.url, PORT: String(port), ...environment },
    getNowMs: () => Date.now() + clockOffsetMs,
    logStream: { write: line => logLines.push(line) },
    onMail(mail) {
      if (isMailFailing)
        throw new Error(`Mailbox ${mail.email} is unavailable`)
      mails.push(mail)
    },
  }).catch(async (error) => {
    await database.drop()
    throw error
  })

  return {
    url: backend.url,
    database,
    mails,
    logLines,
    /** The code has arrived by the time POST /auth/code answers. */
    readLatestCode(email: string): string {
      const code = mails.findLast(mail => mail.email === emailSchema.parse(email))?.code
      if (!code)
        throw new Error(`No code was sent to ${email}`)
      return code
    },
    /** Moves the server's clock, which expires codes, tokens and rate limits. */
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs
    },
    setMailFailing(isFailing: boolean) {
      isMailFailing = isFailing
    },
    async stop() {
      await backend.stop()
      await database.drop()
    },
  }
}
