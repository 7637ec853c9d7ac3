import { parseCodeInput } from '@/domain/sync/sign-in-code'

describe('parseCodeInput', () => {
  it.each([
    ['a typed digit', '12', '123', '123'],
    ['a deleted digit', '123', '12', '12'],
    ['a typed letter', '12', '12a', '12'],
    ['a seventh digit', '123456', '1234567', '123456'],
    ['a pasted code with spaces', '', ' 012 345 ', '012345'],
    ['a pasted sentence', '', 'Valid for 10 minutes: 654321.', '654321'],
    ['a code pasted after typed digits', '99', '99123456', '123456'],
  ])('handles %s', (_name, previousCode, text, expected) => {
    expect(parseCodeInput(text, previousCode)).toBe(expected)
  })
})
