import { parseConfig } from '../../server/config'

const REQUIRED = { DATABASE_URL: 'postgres://app:secret@127.0.0.1/afterheat', SMTP_URL: 'smtps://app:secret@mail.example.com' }

describe('parseConfig', () => {
  it('listens on loopback and trusts only a proxy on loopback by default', () => {
    expect(parseConfig(REQUIRED)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXIES: ['loopback'] })
  })

  it.each(['localhost', '::1'])('trusts a proxy on loopback with HOST=%s', (HOST) => {
    expect(parseConfig({ ...REQUIRED, HOST }).TRUSTED_PROXIES).toEqual(['loopback'])
  })

  it.each(['0.0.0.0', '::', '10.0.0.5'])('requires TRUSTED_PROXIES with HOST=%s', (HOST) => {
    expect(() => parseConfig({ ...REQUIRED, HOST })).toThrow('Invalid configuration. TRUSTED_PROXIES: Required when HOST is not loopback')
  })

  it('accepts TRUSTED_PROXIES=none with a HOST that is not loopback', () => {
    expect(parseConfig({ ...REQUIRED, HOST: '0.0.0.0', TRUSTED_PROXIES: 'none' }).TRUSTED_PROXIES).toEqual([])
  })

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ ...REQUIRED, PORT: '' }).PORT).toBe(3000)
  })

  it('accepts the URL of a Unix socket', () => {
    const url = 'postgresql:///afterheat?host=/var/run/postgresql'
    expect(parseConfig({ ...REQUIRED, DATABASE_URL: url }).DATABASE_URL).toBe(url)
  })

  it('splits the list of proxies', () => {
    expect(parseConfig({ ...REQUIRED, TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1'])
  })

  it('names every missing variable', () => {
    expect(() => parseConfig({})).toThrow('Invalid configuration. DATABASE_URL: Required; SMTP_URL: Expected an smtp:// or smtps:// URL')
  })

  it.each([
    ['DATABASE_URL', 'mysql://app:secret@127.0.0.1/afterheat'],
    ['SMTP_URL', 'https://app:secret@mail.example.com'],
    ['MAIL_FROM', 'secret'],
    ['PORT', '65536'],
    ['PORT', 'secret'],
    ['TRUSTED_PROXIES', 'secret.example.com'],
    ['LOG_LEVEL', 'secret'],
  ])('refuses %s=%s without repeating the value', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED, [name]: value })).toThrow(new RegExp(`^Invalid configuration\\. ${name}: (?!.*secret)`))
  })
})
