import type { ReactNode } from 'react'
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@contracts/api'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { toBackupFailure } from '@/api/api-error'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Glow } from '@/components/ui/glow'
import { Column } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { useVerifyCodeMutation } from '@/hooks/queries/use-account-mutations'
import { describeError } from '@/lib/backup-messages'
import { CodeField } from './code-field'
import { MergeSheet } from './merge-sheet'
import { ResendButton } from './resend-button'
import { StepHeading } from './step-heading'

export function CodeStep({ email, onChangeEmail }: { email: string, onChangeEmail: () => void }): ReactNode {
  const [code, setCode] = useState('')
  const verifyCode = useVerifyCodeMutation(email)

  function submitCode(completeCode: string): void {
    verifyCode.mutate(completeCode, {
      onSuccess: () => Keyboard.dismiss(),
      onError: (error) => {
        // After any other failure the code is still good, and stays for another try.
        if (toBackupFailure(error).code === 'invalid_code')
          setCode('')
      },
    })
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code)
      return
    setCode(nextCode)
    verifyCode.reset()
    if (nextCode.length === CODE_LENGTH)
      submitCode(nextCode)
  }

  function clearCode(): void {
    if (verifyCode.isPending)
      return
    setCode('')
    verifyCode.reset()
  }

  return (
    <Screen
      title=""
      background={<Glow tone="hot" origin="top" />}
      footer={<Button title="Sign in" disabled={code.length < CODE_LENGTH} isLoading={verifyCode.isPending} onPress={() => submitCode(code)} />}
    >
      <StepHeading title="Check your email">
        {'Enter the code we sent to '}
        <AppText variant="bodyStrong">{email}</AppText>
        {`. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      </StepHeading>
      <CodeField code={code} error={describeError(verifyCode.error)} onChange={changeCode} />
      <Column gap="sm">
        <ResendButton email={email} onSent={clearCode} />
        <Button title="Use a different address" variant="ghost" isCompact onPress={onChangeEmail} />
      </Column>
      <MergeSheet email={email} isVisible={verifyCode.data === 'merge_required'} onCancel={onChangeEmail} />
    </Screen>
  )
}
