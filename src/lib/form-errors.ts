import type { FieldErrors, FieldValues } from 'react-hook-form'

/** Converts a domain parser's messages to the result of a failed react-hook-form resolver. */
export function toResolverFailure<Values extends FieldValues>(messages: Partial<Record<keyof Values, string>>): { values: Record<string, never>, errors: FieldErrors<Values> } {
  const entries = Object.entries(messages).map(([field, message]) => [field, { type: 'validate', message }])
  return { values: {}, errors: Object.fromEntries(entries) as FieldErrors<Values> }
}
