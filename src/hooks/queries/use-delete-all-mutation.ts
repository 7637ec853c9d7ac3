import type { UseMutationResult } from '@tanstack/react-query'
import { useMutation } from '@tanstack/react-query'
import { showToast } from '@/lib/toast'
import { deleteAllData } from '@/stores/delete-all-data'
import { useServices, useStores } from '../use-app-context'

/** On success the root layout's guard returns to onboarding. */
export function useDeleteAllMutation(): UseMutationResult<void, Error, { deletesBackup: boolean }> {
  const services = useServices()
  const stores = useStores()
  return useMutation({
    mutationFn: options => deleteAllData(stores, services, options),
    // This also replaces a pending Undo, which would restore a session.
    onSuccess: () => showToast({ message: 'Your data is deleted.' }),
  })
}
