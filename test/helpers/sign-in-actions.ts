import type { InMemoryServer } from '../fakes/in-memory-server'
import { EMAIL } from './test-phone'
import { advanceTime, press, typeText } from './user-actions'

export const CODE_LABEL = '6-digit code'

export async function requestCode(email = EMAIL) {
  await typeText('Email address', email)
  await press('Send code')
  await advanceTime(10)
}

export async function typeCode(code: string) {
  await typeText(CODE_LABEL, code)
  await advanceTime(10)
}

/** Completes both steps of the sign-in screen, which must be open. */
export async function signIn(server: InMemoryServer, email = EMAIL) {
  await requestCode(email)
  await typeCode(server.readLatestCode(email))
}
