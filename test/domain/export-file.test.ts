import { Buffer } from 'node:buffer'
import fc from 'fast-check'
import { createExportFile } from '@/domain/transfer/create-export-file'
import { MAX_IMPORT_BYTES } from '@/domain/transfer/export-format'
import { parseExport } from '@/domain/transfer/parse-export'
import { createSession } from '../factories/records'
import { createExportText, createLocalData, createUserData } from '../factories/user-data'

const EXPORTED_AT = '2027-01-10T12:00:00.000Z'
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 }

const userData = createUserData()
const text = createExportText(userData, EXPORTED_AT)
const expectedResult = { ok: true, content: { ...userData, exportedAt: EXPORTED_AT } }

function editExport(edit: (document: any) => void): string {
  const document = JSON.parse(text)
  edit(document)
  return JSON.stringify(document)
}

function reverseKeys(_key: string, value: unknown) {
  return value && typeof value === 'object' && !Array.isArray(value) ? Object.fromEntries(Object.entries(value).reverse()) : value
}

function listPaths(value: unknown): string[][] {
  if (!value || typeof value !== 'object')
    return []
  return Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map(path => [key, ...path])])
}

describe('createExportFile', () => {
  it('names the file by the local date', () => {
    expect(createExportFile(createLocalData(userData), Date.parse('2027-01-10T23:30')).name).toBe('afterheat-2027-01-10.json')
  })

  it('lists health dates in order', () => {
    const [sourceDays] = Object.values(userData.healthDays)
    const unordered = createExportText(createUserData({ healthDays: { '2026-11-05': sourceDays, '2026-11-04': sourceDays } }))
    expect(Object.keys(JSON.parse(unordered).healthDays)).toEqual(['2026-11-04', '2026-11-05'])
  })

  it('holds the documented fields and no sync state', () => {
    expect(Object.keys(JSON.parse(text))).toEqual(['format', 'version', 'exportedAt', 'theme', 'profile', 'enrollments', 'sessions', 'healthDays'])
  })
})

describe('parseExport', () => {
  it('reads back what was exported', () => {
    expect(parseExport(text)).toEqual(expectedResult)
  })

  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['no whitespace', JSON.stringify(JSON.parse(text))],
    ['tabs and blank lines', `\n\n${JSON.stringify(JSON.parse(text), null, '\t')}\n\n`],
    ['reordered keys', JSON.stringify(JSON.parse(text), reverseKeys)],
    ['escaped characters', text.replace(/[\u0080-\uFFFF]/g, character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`)],
    ['instants without milliseconds', text.replaceAll('.000Z', 'Z')],
    ['an instant with an offset', text.replace(EXPORTED_AT, '2027-01-10T14:00:00.0000000+02:00')],
    ['a space in an instant', text.replace(EXPORTED_AT, '2027-01-10 12:00:00.000Z')],
    ['an offset without a colon', text.replace(EXPORTED_AT, '2027-01-10T07:00:00-0500')],
  ])('reads a file with %s the same', (_description, variant) => {
    expect(parseExport(variant)).toEqual(expectedResult)
  })

  it('drops an entitlement and a token that were added to the file', () => {
    const edited = editExport(document => Object.assign(document, { entitlement: { active: true }, token: 'secret' }))
    expect(parseExport(edited)).toEqual(expectedResult)
  })

  it.each([
    ['blank text', ' \r\n', 'empty'],
    ['CSV', 'date,minutes\n2027-01-04,20', 'not_an_export'],
    ['a binary file', '\uFFFDPNG\r\n\x1A\n\0\0', 'not_an_export'],
    ['JSON of another app', '{"version":1,"sessions":[]}', 'not_an_export'],
    ['JSON null', 'null', 'not_an_export'],
    ['half an export', text.slice(0, text.length / 2), 'truncated'],
    ['an export below a comment', `// backup\n${text}`, 'truncated'],
    ['JSON without a format or a version', '{}', 'not_an_export'],
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le').toString('utf8'), 'wrong_encoding'],
    ['Windows-1252', Buffer.from(text.replace('ととのう', '').replace('🔥', ''), 'latin1').toString('utf8'), 'wrong_encoding'],
    ['more than 20 MB', text.padEnd(MAX_IMPORT_BYTES + 1), 'too_large'],
  ])('names the cause for %s', (_description, variant, cause) => {
    expect(parseExport(variant)).toEqual({ ok: false, problem: { cause } })
  })

  it('reports a newer version before it reads the content', () => {
    expect(parseExport('{"format":"afterheat-export","version":2}')).toEqual({ ok: false, problem: { cause: 'newer_version', version: 2 } })
  })

  it('names an id that two rows share', () => {
    const edited = editExport(document => document.sessions.push(document.sessions[0]))
    expect(parseExport(edited)).toEqual({ ok: false, problem: { cause: 'duplicate_id', id: userData.sessions[0].id } })
  })

  it.each([
    ['sessions[1].hotMinutes', document => document.sessions[1].hotMinutes = 600],
    ['sessions[0].startedAt', document => document.sessions[0].startedAt = '03/11/2026 18:00'],
    ['sessions[1].startedAt', document => document.sessions[1].startedAt = '9999-12-31T23:00:00.000Z'],
    ['enrollments[0].startDate', document => document.enrollments[0].startDate = '9999-12-31'],
    ['version', document => document.version = '1'],
    ['enrollments', document => document.enrollments = []],
    ['profile', document => delete document.profile],
    ['healthDays["2026-11-04"][0].sdnnMs', document => document.healthDays['2026-11-04'][0].sdnnMs = -1],
  ])('names the invalid value at %s', (path, edit) => {
    expect(parseExport(editExport(edit))).toEqual({ ok: false, problem: { cause: 'invalid_value', path } })
  })

  it('reports every proper prefix of an export as truncated', () => {
    for (let length = 1; length < text.trimEnd().length; length++)
      expect(parseExport(text.slice(0, length))).toEqual({ ok: false, problem: { cause: 'truncated' } })
  })

  it('refuses deeply nested JSON without throwing', () => {
    expect(parseExport(`${'['.repeat(100_000)}${']'.repeat(100_000)}`).ok).toBe(false)
  })

  it('refuses arbitrary text and arbitrary JSON without throwing', () => {
    fc.assert(fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (variant) => {
      expect(parseExport(variant).ok).toBe(false)
    }), PROPERTY_OPTIONS)
  })

  it('accepts an export with one arbitrary value only if the result can be exported and read again', () => {
    fc.assert(fc.property(fc.constantFrom(...listPaths(JSON.parse(text))), fc.jsonValue(), (path, value) => {
      const result = parseExport(editExport((document) => {
        path.slice(0, -1).reduce((parent, key) => parent[key], document)[path.at(-1)] = value
      }))
      expect(!result.ok || parseExport(createExportText(result.content)).ok).toBe(true)
    }), PROPERTY_OPTIONS)
  })

  it('preserves any note through UTF-8', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (note) => {
      const sessions = [createSession('2026-11-03T18:00', { note })]
      const fileText = Buffer.from(createExportText(createUserData({ sessions }))).toString()
      expect(parseExport(fileText)).toMatchObject({ content: { sessions } })
    }), { ...PROPERTY_OPTIONS, examples: [['\uFFFD'], ['\\\uFFFD'], ['\uD83D'], ['2026-11-03T18:00:00Z']] })
  })
})
