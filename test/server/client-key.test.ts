import { getClientKey } from '../../server/http/client-key'

describe('getClientKey', () => {
  it.each([
    ['203.0.113.7', '::ffff:203.0.113.7'],
    ['203.0.113.7', '203.0.113.7:4711'],
    ['2001:db8:0:1::1', '2001:0db8:0000:0001:ffff::2'],
    ['2001:db8::7', '[2001:db8::7]:4711'],
    ['unknown', 'not an address'],
  ])('treats %s and %s as one client', (left, right) => {
    expect(getClientKey(left)).toBe(getClientKey(right))
  })

  it.each([
    ['203.0.113.7', '203.0.113.8'],
    ['::ffff:203.0.113.7', '::ffff:203.0.113.8'],
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ])('tells %s from %s', (left, right) => {
    expect(getClientKey(left)).not.toBe(getClientKey(right))
  })
})
