import type { AddressInfo } from 'node:net'
import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'

export interface ReceivedMail {
  email: string
  code: string | undefined
  /** Headers and body, as sent. */
  source: string
}

export interface SmtpSink {
  url: string
  stop: () => Promise<void>
}

/** Starts an SMTP server on loopback that delivers nothing. It refuses a message when `onMail` throws or rejects. */
export async function startSmtpSink(onMail: (mail: ReceivedMail) => void | Promise<void>): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const email = envelope.rcptTo.map(recipient => recipient.address).join(', ')
      text(stream)
        .then(source => onMail({ email, code: source.match(/^Subject: (\d+)/m)?.[1], source }))
        .then(() => callback(), callback)
    },
  })
  smtpServer.on('error', error => console.error(`SMTP sink: ${error.message}`))
  const listener = smtpServer.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  }
}
