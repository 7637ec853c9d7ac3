import { z } from 'zod'

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
)

const LOOPBACK_HOSTS = ['127.0.0.1', '::1', 'localhost']

const environmentSchema = z.object({
  DATABASE_URL: z.string('Required').regex(/^postgres(?:ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'Expected a mail address').default('Afterheat <no-reply@localhost>'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string('Required when HOST is not loopback. Expected the addresses of the proxy, or none')
    .transform(list => list === 'none' ? [] : list.split(',').map(proxy => proxy.trim()))
    .pipe(z.array(proxySchema)),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
})

export type Config = z.infer<typeof environmentSchema>

/**
 * Treats an empty variable as unset. Throws an error that names each invalid variable
 * and omits its value, which may hold a password.
 */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  // On any other HOST no default is safe: trusting too much lets clients choose their address, and too little gives all of them one.
  if (!variables.HOST || LOOPBACK_HOSTS.includes(variables.HOST))
    variables.TRUSTED_PROXIES ??= 'loopback'
  const result = environmentSchema.safeParse(variables)
  if (result.success)
    return result.data
  const problems = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`)
  throw new Error(`Invalid configuration. ${problems.join('; ')}`)
}
