import type { Backend } from './start-backend'
import { startBackend } from './start-backend'

interface DevBackendOptions {
  databaseUrl: string
  port: number
  /** Defaults to loopback. A phone on the local network needs 0.0.0.0. */
  host?: string
}

/** Starts the server and prints each sign-in code. Rejects with a one-line message when it cannot start. */
export function startDevBackend({ databaseUrl, port, host }: DevBackendOptions): Promise<Backend> {
  return startBackend({
    environment: { DATABASE_URL: databaseUrl, PORT: String(port), HOST: host, TRUSTED_PROXIES: 'none', LOG_LEVEL: 'warn' },
    onMail: ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
  })
}
