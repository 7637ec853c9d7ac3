import type { DocumentPickerAsset } from 'expo-document-picker'
import type { FileExchange, PickedFile } from './file-exchange'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { MS_PER_MINUTE } from '@/domain/dates'

/** Android reports that the chooser closed, not that the receiving app has read the file. */
const ANDROID_SHARE_RETENTION_MS = 10 * MS_PER_MINUTE

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, 'file-exchange')
}

/** Each file gets its own directory, so deleting one cannot remove a later file of the same name. */
function createTemporaryDirectory(): Directory {
  const directory = new Directory(getRootDirectory(), String(Date.now()))
  directory.create({ intermediates: true, idempotent: true })
  return directory
}

function deleteDirectory(directory: Directory): void {
  try {
    directory.delete()
  }
  catch {
    // The directory does not exist, or the next start deletes it.
  }
}

function deleteTemporaryFiles(): void {
  deleteDirectory(getRootDirectory())
}

async function readFile(file: File, asset: DocumentPickerAsset, maxBytes: number): Promise<PickedFile> {
  if ((asset.size ?? file.size) > maxBytes)
    return { status: 'too_large', name: asset.name }
  return { status: 'picked', name: asset.name, text: await file.text() }
}

/** Moves the copy under the root directory first, so that a crash during the read cannot leave it behind. */
async function readAndDeleteCopy(asset: DocumentPickerAsset, maxBytes: number): Promise<PickedFile> {
  const directory = createTemporaryDirectory()
  try {
    const copy = new File(asset.uri)
    await copy.move(directory)
    return await readFile(copy, asset, maxBytes)
  }
  finally {
    deleteDirectory(directory)
  }
}

/** Deletes the files that an earlier process left, then returns the adapter. */
export function createFileExchange(): FileExchange {
  deleteTemporaryFiles()

  return {
    shareTextFile: async ({ name, text }) => {
      const directory = createTemporaryDirectory()
      try {
        const file = new File(directory, name)
        file.write(text)
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
      }
      catch (error) {
        deleteDirectory(directory)
        throw error
      }
      if (Platform.OS === 'android')
        setTimeout(deleteDirectory, ANDROID_SHARE_RETENTION_MS, directory)
      else
        deleteDirectory(directory)
    },

    pickTextFile: async ({ maxBytes }) => {
      // No type filter: mail and cloud apps often label a JSON file as text or binary.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false })
      const asset = assets?.[0]
      if (!asset)
        return { status: 'cancelled' }
      // iOS always returns a copy. Android returns the user's original, which must not be moved or deleted.
      return Platform.OS === 'ios' ? readAndDeleteCopy(asset, maxBytes) : readFile(new File(asset.uri), asset, maxBytes)
    },

    deleteTemporaryFiles,
  }
}
