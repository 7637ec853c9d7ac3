import type { FileExchange } from '@/services/file-exchange/file-exchange'

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.addEventListener('change', () => resolve(input.files?.[0]))
    input.addEventListener('cancel', () => resolve(undefined))
    input.click()
  })
}

/** Downloads a shared file and picks files through a file input. */
export function createBrowserFileExchange(): FileExchange {
  return {
    shareTextFile: async ({ name, text }) => {
      const link = document.createElement('a')
      link.download = name
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }))
      link.click()
      URL.revokeObjectURL(link.href)
    },
    pickTextFile: async ({ maxBytes }) => {
      const file = await chooseFile()
      if (!file)
        return { status: 'cancelled' }
      if (file.size > maxBytes)
        return { status: 'too_large', name: file.name }
      return { status: 'picked', name: file.name, text: await file.text() }
    },
    // A browser keeps no copy.
    deleteTemporaryFiles: () => {},
  }
}
