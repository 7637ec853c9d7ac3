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

  it.each(['http://backup.example.com', 'backup.example.com'])('refuses %s', (url) => {
    process.env.EXPO_PUBLIC_API_URL = url
    expect(getApiUrl).toThrow('must be an https:// URL')
  })
})
