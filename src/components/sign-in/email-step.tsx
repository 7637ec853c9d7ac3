import type { ReactNode } from 'react'
import { CODE_LENGTH, codeRequestSchema } from '@contracts/api'
import { zodResolver } from '@hookform/resolvers/zod'
import { Controller, useForm } from 'react-hook-form'
import { BackupFacts } from '@/components/account/backup-facts'
import { Button } from '@/components/ui/button'
import { Glow } from '@/components/ui/glow'
import { Screen } from '@/components/ui/screen'
import { TextField } from '@/components/ui/text-field'
import { useRequestCodeMutation } from '@/hooks/queries/use-account-mutations'
import { useAccount } from '@/hooks/use-account'
import { describeError } from '@/lib/backup-messages'
import { StepHeading } from './step-heading'

interface EmailStepProps {
  initialEmail: string
  onContinue: (email: string) => void
}

export function EmailStep({ initialEmail, onContinue }: EmailStepProps): ReactNode {
  const isExpired = useAccount(state => state.isExpired)
  const requestCode = useRequestCodeMutation()
  const { control, handleSubmit } = useForm({ defaultValues: { email: initialEmail }, resolver: zodResolver(codeRequestSchema) })

  const sendCode = handleSubmit(({ email }) => {
    if (!requestCode.isPending)
      requestCode.mutate(email, { onSuccess: () => onContinue(email) })
  })

  return (
    <Screen title="" background={<Glow tone="hot" origin="top" />} footer={<Button title="Send code" isLoading={requestCode.isPending} onPress={sendCode} />}>
      <StepHeading title={isExpired ? 'Sign in again' : 'Sign in'}>
        {isExpired
          ? 'Your sign-in has expired, so backup is paused. Everything you logged is still on this phone.'
          : `We’ll email you a ${CODE_LENGTH}-digit code. If you’re new, the same code creates your account.`}
      </StepHeading>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Email address"
            placeholder="you@example.com"
            value={field.value}
            error={fieldState.invalid ? 'Enter an email address like you@example.com.' : describeError(requestCode.error)}
            onChangeText={field.onChange}
            onSubmitEditing={sendCode}
            autoFocus={!isExpired}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            returnKeyType="send"
          />
        )}
      />
      <BackupFacts />
      <Button title="I already have a code" variant="ghost" isCompact onPress={handleSubmit(({ email }) => onContinue(email))} />
    </Screen>
  )
}
