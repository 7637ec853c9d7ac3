import type { ReactNode } from 'react'
import { useEffect, useState } from 'react'
import { BackupUnavailableScreen } from '@/components/account/backup-unavailable-screen'
import { useAccount } from '@/hooks/use-account'
import { useServices } from '@/hooks/use-app-context'
import { isSignedIn } from '@/stores/sync/account-document'
import { CodeStep } from './code-step'
import { EmailStep } from './email-step'
import { RestoreStep } from './restore-step'

function CredentialSteps(): ReactNode {
  const expiredEmail = useAccount(state => state.email)
  const cancelSignIn = useAccount(state => state.cancelSignIn)
  const [email, setEmail] = useState(expiredEmail ?? '')
  const [hasCode, setHasCode] = useState(false)

  useEffect(() => cancelSignIn, [cancelSignIn])

  function showCodeStep(submittedEmail: string): void {
    setEmail(submittedEmail)
    setHasCode(true)
  }

  function showEmailStep(): void {
    cancelSignIn()
    setHasCode(false)
  }

  return hasCode ? <CodeStep email={email} onChangeEmail={showEmailStep} /> : <EmailStep initialEmail={email} onContinue={showCodeStep} />
}

export function SignInScreen(): ReactNode {
  const { api } = useServices()
  const hasToken = useAccount(isSignedIn)
  if (!api)
    return <BackupUnavailableScreen />
  return hasToken ? <RestoreStep /> : <CredentialSteps />
}
