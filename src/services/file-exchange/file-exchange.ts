export interface TextFile {
  name: string
  text: string
}

export type PickedFile
  = | ({ status: 'picked' } & TextFile)
    | { status: 'too_large', name: string }
    | { status: 'cancelled' }

/** Passes files to other apps and receives files from them. */
export interface FileExchange {
  /** Opens the share sheet with a JSON file. Resolves when the sheet closes, whether or not the file was sent. */
  shareTextFile: (file: TextFile) => Promise<void>
  /** Opens the file picker. A file larger than `maxBytes` is not read. Rejects when the read fails. */
  pickTextFile: (options: { maxBytes: number }) => Promise<PickedFile>
  /** Deletes every shared or picked copy that the app still holds. */
  deleteTemporaryFiles: () => void
}
