import type { UseMutationResult } from '@tanstack/react-query'
import { useMutation } from '@tanstack/react-query'
import { createExportFile } from '@/domain/transfer/create-export-file'
import { showToast } from '@/lib/toast'
import { getLocalData } from '@/stores/transfer/get-local-data'
import { useServices, useStores } from '../use-app-context'

export function useExportMutation(): UseMutationResult<void, Error, void> {
  const { fileExchange } = useServices()
  const stores = useStores()
  return useMutation({
    mutationFn: () => fileExchange.shareTextFile(createExportFile(getLocalData(stores), Date.now())),
    onError: () => showToast({ message: 'Couldn’t export your data. Free up some space on your phone and try again.' }),
  })
}
