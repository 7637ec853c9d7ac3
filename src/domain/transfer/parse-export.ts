import type { ExportContent } from './export-format'
import { z } from 'zod'
import { listRowIds } from '@/domain/logbook/put-rows'
import { EXPORT_FORMAT, EXPORT_VERSION, exportContentSchema, exportHeaderSchema, MAX_IMPORT_BYTES } from './export-format'

export type ExportProblem
  = | { cause: 'too_large' | 'empty' | 'not_an_export' | 'wrong_encoding' | 'truncated' }
    | { cause: 'newer_version', version: number }
    | { cause: 'duplicate_id', id: string }
    | { cause: 'invalid_value', path: string }

export type ParsedExport = { ok: true, content: ExportContent } | { ok: false, problem: ExportProblem }

const CANONICAL_INSTANT_PATTERN = /T[\d:]{8}\.\d{3}Z$/
const anyInstantSchema = z.iso.datetime({ offset: true })

/** Tools such as PowerShell rewrite instants with another precision or offset when they reformat JSON. */
function normalizeInstant(key: string, value: unknown): unknown {
  if (typeof value !== 'string' || !key.endsWith('At') || CANONICAL_INSTANT_PATTERN.test(value))
    return value
  const isoText = value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
  return anyInstantSchema.safeParse(isoText).success ? new Date(isoText).toISOString() : value
}

/** Returns undefined when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text, normalizeInstant)
  }
  catch {
    return undefined
  }
}

function findDuplicate(values: string[]): string | undefined {
  const seenValues = new Set<string>()
  for (const value of values) {
    if (seenValues.has(value))
      return value
    seenValues.add(value)
  }
  return undefined
}

function fail(problem: ExportProblem): ParsedExport {
  return { ok: false, problem }
}

function parseContent(document: unknown): ParsedExport {
  const { data: content, error } = exportContentSchema.safeParse(document)
  if (error)
    return fail({ cause: 'invalid_value', path: z.core.toDotPath(error.issues[0]!.path) })
  const duplicateId = findDuplicate(listRowIds(content))
  return duplicateId ? fail({ cause: 'duplicate_id', id: duplicateId }) : { ok: true, content }
}

function classifyInvalidJson(text: string): ExportProblem {
  if (text === '')
    return { cause: 'empty' }
  // UTF-16 that was decoded as UTF-8 has a NUL beside each ASCII character.
  if (text.slice(0, 4).includes('{\0'))
    return { cause: 'wrong_encoding' }
  return { cause: text.startsWith('{') || text.includes(`"${EXPORT_FORMAT}"`) ? 'truncated' : 'not_an_export' }
}

/** Reads the text of an export file. Never throws. */
export function parseExport(fileText: string): ParsedExport {
  if (fileText.length > MAX_IMPORT_BYTES)
    return fail({ cause: 'too_large' })
  // trim also removes a byte order mark.
  const text = fileText.trim()
  const document = parseJson(text)
  if (document === undefined)
    return fail(classifyInvalidJson(text))
  const { data: header, error } = exportHeaderSchema.safeParse(document)
  if (error)
    return fail(error.issues[0]!.path[0] === 'version' ? { cause: 'invalid_value', path: 'version' } : { cause: 'not_an_export' })
  if (header.version > EXPORT_VERSION)
    return fail({ cause: 'newer_version', version: header.version })
  if (text.includes('\uFFFD'))
    return fail({ cause: 'wrong_encoding' })
  return parseContent(document)
}
