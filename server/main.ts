import { parseConfig } from './config'
import { createServer } from './create-server'

const SHUTDOWN_TIMEOUT_MS = 20_000

async function runServer(): Promise<void> {
  const config = parseConfig(process.env)
  const app = await createServer(config)

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      app.log.info({ signal }, 'shutting down')
      const timeout = setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, new Error(`Requests were still open ${SHUTDOWN_TIMEOUT_MS} ms after ${signal}`))
      app.close().then(() => clearTimeout(timeout), exitWithError)
    })
  }
  await app.listen({ host: config.HOST, port: config.PORT })
}

function exitWithError(error: Error): void {
  console.error(error.message)
  process.exit(1)
}

runServer().catch(exitWithError)
