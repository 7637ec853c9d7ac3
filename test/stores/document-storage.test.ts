import { z } from 'zod'
import { listUnreadableDocuments, loadDocument, saveDocument } from '@/stores/document-storage'
import { createMemoryStorage } from '../fakes/memory-storage'

const COUNTER = { key: 'counter', schema: z.object({ count: z.int() }), migrations: [] }

describe('document storage', () => {
  it('loads what was saved', () => {
    const storage = createMemoryStorage()
    saveDocument(storage, COUNTER, { count: 3 })
    expect(loadDocument(storage, COUNTER)).toEqual({ count: 3 })
  })

  it.each([[1, 5, 6], [2, { count: 5 }, 6], [3, { count: 5 }, 5]])('applies the migrations after version %i', (version, data, expectedCount) => {
    const storage = createMemoryStorage({ counter: JSON.stringify({ version, data }) })
    const migrations = [count => ({ count }), ({ count }) => ({ count: count + 1 })]
    expect(loadDocument(storage, { ...COUNTER, migrations })).toEqual({ count: expectedCount })
  })

  it.each([
    ['truncated JSON', '{"version":1,"data":{"cou'],
    ['a schema violation', '{"version":1,"data":{"count":"3"}}'],
    ['a newer version', '{"version":2,"data":{"count":3}}'],
  ])('keeps %s through a later save', (_name, text) => {
    const storage = createMemoryStorage({ counter: text })
    expect(loadDocument(storage, COUNTER)).toBeNull()
    saveDocument(storage, COUNTER, { count: 0 })
    expect(listUnreadableDocuments(storage).map(document => document.text)).toEqual([text])
  })

  it('keeps two unreadable versions of one document', () => {
    const storage = createMemoryStorage()
    for (const text of ['first', 'second']) {
      storage.set('counter', text)
      loadDocument(storage, COUNTER)
    }
    expect(listUnreadableDocuments(storage).map(document => document.text)).toEqual(['first', 'second'])
  })

  it('leaves the original in place when it cannot be moved', () => {
    const storage = createMemoryStorage({ counter: 'corrupt' })
    storage.remainingWriteCount = 0
    expect(() => loadDocument(storage, COUNTER)).toThrow('Storage write failed')
    expect(storage.getString('counter')).toBe('corrupt')
  })
})
