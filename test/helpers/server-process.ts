import type { Buffer } from 'node:buffer'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { scripts } from '../../package.json'

const REPOSITORY_ROOT = path.join(__dirname, '../..')

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>

/** Runs the `server` script in a shell, as npm does, on a free port. Rejects with its exit code and stderr when it does not start. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(scripts.server, {
    shell: true,
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
  })
  const exitCode = once(child, 'close').then(([code]) => code as number | null)
  let stderr = ''
  child.stderr.on('data', chunk => stderr += chunk)

  /** Resolves with the first match of `pattern` in the log from now on. */
  function waitForLog(pattern: RegExp): Promise<RegExpMatchArray> {
    return new Promise((resolve, reject) => {
      let log = ''
      child.stdout.on('data', function readChunk(chunk: Buffer) {
        log += chunk
        const match = log.match(pattern)
        if (match) {
          child.stdout.off('data', readChunk)
          resolve(match)
        }
      })
      exitCode.then(code => reject(new Error(`Exit code ${code}: ${stderr}`)))
    })
  }

  const [url] = await waitForLog(/http:\/\/127\.0\.0\.1:\d+(?=")/)
  return {
    url,
    pid: child.pid as number,
    waitForLog,
    /** Sends `signal` and resolves with the exit code, which is null when the signal killed the process. */
    stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal)
      return exitCode
    },
  }
}
