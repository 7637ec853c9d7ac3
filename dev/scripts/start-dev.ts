import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { parseArgs } from 'node:util'
import { SCENARIO_KEYS } from '../dev-options'
import { DEV_PREVIEW_PORT, DEV_SERVER_PORT } from '../ports'
import { SCENARIOS } from '../scenarios'
import { DEFAULT_DATABASE_URL } from '../server/default-database-url'
import { startDevBackend } from '../server/start-dev-backend'

const PREVIEW_URL = `http://localhost:${DEV_PREVIEW_PORT}`

function printAddresses(): void {
  console.log(`\nAfterheat preview: ${PREVIEW_URL}\n\nScenarios (in a development build, use the developer menu):`)
  for (const key of SCENARIO_KEYS)
    console.log(`  ${`${PREVIEW_URL}/?scenario=${key}`.padEnd(46)}${SCENARIOS[key].title}`)
  console.log('docs/development.md lists the options for billing, health and notification failures.\n')
}

async function startBackend(host: string): Promise<{ stop: () => Promise<void> } | null> {
  try {
    const backend = await startDevBackend({ databaseUrl: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, port: DEV_SERVER_PORT, host })
    console.log(`Backup server: ${backend.url}. Sign in with any address; the code is printed here.`)
    return backend
  }
  catch (error) {
    console.log(`No backup server, so the app runs signed out. ${(error as Error).message}`)
    return null
  }
}

async function main(): Promise<void> {
  const { values: { lan } } = parseArgs({ options: { lan: { type: 'boolean', default: false } } })
  const backend = await startBackend(lan ? '0.0.0.0' : '127.0.0.1')
  printAddresses()

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', '--port', String(DEV_PREVIEW_PORT), lan ? '--lan' : '--localhost'],
    // The app uses no Expo service, so the CLI needs no network.
    { stdio: 'inherit', env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env } },
  )
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => expo.kill(signal))

  const [exitCode] = await once(expo, 'exit') as [number | null]
  await backend?.stop()
  process.exitCode = exitCode ?? 0
}

void main()
