import type { ReactNode } from 'react'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { useRequestCodeMutation } from '@/hooks/queries/use-account-mutations'
import { useCountdown } from '@/hooks/use-countdown'
import { describeError } from '@/lib/backup-messages'
import { showToast } from '@/lib/toast'

const RESEND_DELAY_SECONDS = 30

function CountdownButton({ isLoading, onPress }: { isLoading: boolean, onPress: () => void }): ReactNode {
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS)
  const title = remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'
  return <Button title={title} variant="secondary" isCompact disabled={remainingSeconds > 0} isLoading={isLoading} onPress={onPress} />
}

export function ResendButton({ email, onSent }: { email: string, onSent: () => void }): ReactNode {
  const requestCode = useRequestCodeMutation()
  const [sentCount, setSentCount] = useState(0)

  function handleSent(): void {
    setSentCount(count => count + 1)
    showToast({ message: 'A new code is on its way.' })
    onSent()
  }

  return (
    <>
      <CountdownButton key={sentCount} isLoading={requestCode.isPending} onPress={() => requestCode.mutate(email, { onSuccess: handleSent })} />
      <FieldError message={describeError(requestCode.error)} />
    </>
  )
}
