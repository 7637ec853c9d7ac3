import type { AddressInfo, Socket } from 'node:net'
import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { Client } from 'pg'

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>

/** Forwards a loopback port to PostgreSQL, so that a test can simulate an outage without control of the cluster. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client({ connectionString: databaseUrl })
  const sockets = new Set<Socket>()

  function forwardSocket(source: Socket, destination: Socket) {
    sockets.add(source)
    source.pipe(destination)
    source.on('error', () => destination.destroy())
    source.on('close', () => {
      sockets.delete(source)
      destination.destroy()
    })
  }

  const listener = createServer((client) => {
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host)
    forwardSocket(client, upstream)
    forwardSocket(upstream, client)
  })
  await once(listener.listen(0, '127.0.0.1'), 'listening')
  const proxyPort = (listener.address() as AddressInfo).port

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${proxyPort}`
  url.searchParams.delete('host')
  url.searchParams.delete('port')

  return {
    url: url.href,
    /** Drops the open connections and refuses new ones. */
    async stop() {
      const closed = new Promise(resolve => listener.close(resolve))
      for (const socket of sockets)
        socket.destroy()
      await closed
    },
    async restart() {
      await once(listener.listen(proxyPort, '127.0.0.1'), 'listening')
    },
  }
}
