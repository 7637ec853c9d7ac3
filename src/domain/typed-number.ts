/** Reads a number as people type it: outer spaces are ignored and a comma is a decimal point. Returns null otherwise. */
export function parseTypedNumber(text: string): number | null {
  const normalized = text.trim().replace(',', '.')
  // Three digits after the separator could be a thousands group ("1,000"), so two is the limit.
  return /^-?\d{1,9}(?:\.\d{0,2})?$/.test(normalized) ? Number(normalized) : null
}

/** Returns null unless `text` is a whole number in `range`. */
export function parseTypedInteger(text: string, range: { min: number, max: number }): number | null {
  const value = parseTypedNumber(text)
  return value !== null && Number.isInteger(value) && value >= range.min && value <= range.max ? value : null
}
