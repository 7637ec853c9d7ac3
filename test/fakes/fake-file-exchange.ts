import type { FileExchange, TextFile } from '@/services/file-exchange/file-exchange'
import { Buffer } from 'node:buffer'

export interface FakeFileExchange extends FileExchange {
  sharedFiles: TextFile[]
  /** The file that the user picks next; null cancels the picker. */
  fileToPick: TextFile | null
  /** While set, sharing and picking reject with it. */
  error: Error | null
  hasTemporaryFiles: boolean
}

export function createFakeFileExchange(): FakeFileExchange {
  const fake: FakeFileExchange = {
    sharedFiles: [],
    fileToPick: null,
    error: null,
    hasTemporaryFiles: false,
    shareTextFile: async (file) => {
      if (fake.error)
        throw fake.error
      fake.sharedFiles.push(file)
      fake.hasTemporaryFiles = true
    },
    pickTextFile: async ({ maxBytes }) => {
      if (fake.error)
        throw fake.error
      if (!fake.fileToPick)
        return { status: 'cancelled' }
      if (Buffer.byteLength(fake.fileToPick.text) > maxBytes)
        return { status: 'too_large', name: fake.fileToPick.name }
      return { status: 'picked', ...fake.fileToPick }
    },
    deleteTemporaryFiles: () => {
      fake.hasTemporaryFiles = false
    },
  }
  return fake
}
