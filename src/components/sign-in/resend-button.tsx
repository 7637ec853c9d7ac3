import type { ReactNode } from 'react'
import { useState } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { Column } from '@/components/ui/layout'
import { useRequestCodeMutation } from '@/hooks/queries/use-account-mutations'
import { useCountdown } from '@/hooks/use-countdown'
import { describeError } from '@/lib/backup-messages'
import { showToast } from '@/lib/toast'
import { MIN_TOUCH_SIZE } from '@/theme'

const RESEND_DELAY_SECONDS = 30

function CountdownButton({ isLoading, onPress }: { isLoading: boolean, onPress: () => void }): ReactNode {
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS)
  if (remainingSeconds === 0)
    return <Button title="Send a new code" variant="secondary" isCompact isLoading={isLoading} onPress={onPress} />
  return (
    <Column justify="center" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <AppText variant="small" color="secondary" align="center" isTabular>{`You can ask for a new code in ${remainingSeconds} s`}</AppText>
    </Column>
  )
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
