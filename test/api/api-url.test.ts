import { getApiUrl } from '@/config/env'

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL
})

describe('getApiUrl', () => {
  it('returns an https address', () => {
    process.env.EXPO_PUBLIC_API_URL = ' https://backup.example.com/api '
    expect(getApiUrl()).toBe('https://backup.example.com/api')
  })

  it('returns null for an empty value', () => {
    process.env.EXPO_PUBLIC_API_URL = ''
    expect(getApiUrl()).toBeNull()
  })
})

describe('app.config.ts', () => {
  const loadAppConfig = () => jest.isolateModules(() => jest.requireActual('../../app.config'))

  it.each(['', ' https://backup.example.com/api '])('accepts EXPO_PUBLIC_API_URL=%j', (url) => {
    process.env.EXPO_PUBLIC_API_URL = url
    expect(loadAppConfig).not.toThrow()
  })

  it.each(['http://backup.example.com', 'backup.example.com'])('fails the build for EXPO_PUBLIC_API_URL=%j', (url) => {
    process.env.EXPO_PUBLIC_API_URL = url
    expect(loadAppConfig).toThrow('must be an https:// URL')
  })
})
