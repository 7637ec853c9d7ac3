import type { ServerOptions } from '../../server/create-server'
import type { ReceivedMail } from './smtp-sink'
import { fastifyCors } from '@fastify/cors'
import { parseConfig } from '../../server/config'
import { createServer } from '../../server/create-server'
import { startSmtpSink } from './smtp-sink'

export interface BackendOptions extends ServerOptions {
  /** The server's variables, except SMTP_URL. */
  environment: Record<string, string | undefined>
  onMail: (mail: ReceivedMail) => void | Promise<void>
}

export interface Backend {
  url: string
  stop: () => Promise<void>
}

/** Runs the real server in this process, with an SMTP sink and with CORS for the browser preview. */
export async function startBackend({ environment, onMail, ...serverOptions }: BackendOptions): Promise<Backend> {
  const sink = await startSmtpSink(onMail)
  const resources = [sink.stop]
  async function stop(): Promise<void> {
    for (const release of resources.splice(0))
      await release()
  }

  try {
    const config = parseConfig({ ...environment, SMTP_URL: sink.url })
    const app = await createServer(config, serverOptions)
    resources.unshift(() => app.close())
    app.register(fastifyCors, { origin: '*', methods: ['GET', 'POST', 'DELETE'] })
    return { url: await app.listen({ host: config.HOST, port: config.PORT }), stop }
  }
  catch (error) {
    await stop()
    throw error
  }
}
