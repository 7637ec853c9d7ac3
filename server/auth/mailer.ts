import { createTransport } from 'nodemailer'
import { CODE_LIFETIME_MINUTES } from '../../contracts/api'

const SMTP_TIMEOUT_MS = 8000

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. */
  sendCode: (email: string, code: string) => Promise<void>
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })

  return {
    async sendCode(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your Afterheat code`,
        text: [
          `Your Afterheat sign-in code is ${code}.`,
          `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      })
    },
  }
}
