import type { ExportContent } from '@/domain/transfer/export-format'
import type { ExportProblem } from '@/domain/transfer/parse-export'
import type { ImportPreview } from '@/domain/transfer/plan-import'
import type { FileExchange } from '@/services/file-exchange/file-exchange'
import type { TransferStores } from '@/stores/transfer/get-local-data'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { MAX_IMPORT_BYTES } from '@/domain/transfer/export-format'
import { parseExport } from '@/domain/transfer/parse-export'
import { planImport } from '@/domain/transfer/plan-import'
import { getLocalData } from '@/stores/transfer/get-local-data'
import { importUserData } from '@/stores/transfer/import-user-data'
import { useServices, useStores } from './use-app-context'

export interface ReadableImport {
  status: 'readable'
  name: string
  content: ExportContent
  preview: ImportPreview
}

export type ImportSelection = ReadableImport | { status: 'refused', problem: ExportProblem } | { status: 'read_failed' }

interface ImportFile {
  selection: ImportSelection | null
  isReading: boolean
  /** Cancelling the picker keeps the previous selection. */
  chooseFile: () => void
  /** Throws, and changes nothing, when a write fails. */
  importFile: (file: ReadableImport) => void
}

/** Resolves with null when the user cancels the picker. */
async function pickImport(fileExchange: FileExchange, stores: TransferStores): Promise<ImportSelection | null> {
  const file = await fileExchange.pickTextFile({ maxBytes: MAX_IMPORT_BYTES })
  if (file.status === 'cancelled')
    return null
  if (file.status === 'too_large')
    return { status: 'refused', problem: { cause: 'too_large' } }
  const parsed = parseExport(file.text)
  if (!parsed.ok)
    return { status: 'refused', problem: parsed.problem }
  const { preview } = planImport(getLocalData(stores), parsed.content, Date.now())
  return { status: 'readable', name: file.name, content: parsed.content, preview }
}

export function useImportFile(): ImportFile {
  const { fileExchange, healthStorage } = useServices()
  const stores = useStores()
  const [selection, setSelection] = useState<ImportSelection | null>(null)
  const { mutate, isPending } = useMutation({
    gcTime: 0,
    mutationFn: () => pickImport(fileExchange, stores),
    onSuccess: picked => setSelection(previous => picked ?? previous),
    onError: () => setSelection({ status: 'read_failed' }),
  })
  return {
    selection,
    isReading: isPending,
    chooseFile: () => mutate(),
    importFile: file => importUserData(stores, healthStorage, file.content),
  }
}
