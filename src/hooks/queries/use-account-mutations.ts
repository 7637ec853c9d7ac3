import type { UseMutationResult } from '@tanstack/react-query'
import type { SignInOutcome } from '@/stores/sync/sign-in-flow'
import { useMutation } from '@tanstack/react-query'
import { useAccount } from '@/hooks/use-account'

export function useRequestCodeMutation(): UseMutationResult<void, Error, string> {
  const requestCode = useAccount(state => state.requestCode)
  return useMutation({ mutationFn: (email: string) => requestCode(email) })
}

export function useVerifyCodeMutation(email: string): UseMutationResult<SignInOutcome, Error, string> {
  const verifyCode = useAccount(state => state.verifyCode)
  return useMutation({ mutationFn: (code: string) => verifyCode(email, code) })
}

export function useConfirmMergeMutation(): UseMutationResult<SignInOutcome, Error, void> {
  const confirmMerge = useAccount(state => state.confirmMerge)
  return useMutation({ mutationFn: () => confirmMerge() })
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const deleteAccount = useAccount(state => state.deleteAccount)
  return useMutation({ mutationFn: () => deleteAccount() })
}
