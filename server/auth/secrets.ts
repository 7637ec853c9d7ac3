import type { Buffer } from 'node:buffer'
import { createHash, randomBytes, randomInt, scrypt } from 'node:crypto'
import { promisify } from 'node:util'
import { CODE_LENGTH } from '../../contracts/api'

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt)

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url')
}

/** There are only a million codes, so a fast hash of one would be reversed within its lifetime. */
export function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return deriveKey(code, salt, 32)
}

export function hashSha256(text: string): Buffer {
  return createHash('sha256').update(text).digest()
}
