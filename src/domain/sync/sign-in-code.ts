import { CODE_LENGTH } from '@contracts/api'

const WHOLE_CODE_PATTERN = new RegExp(`\\d(?:[ -]?\\d){${CODE_LENGTH - 1}}`)

/** Returns the code after the field's text changed from `previousCode` to `text`. A pasted code replaces typed digits. */
export function parseCodeInput(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text
  return (WHOLE_CODE_PATTERN.exec(addedText)?.[0] ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH)
}
