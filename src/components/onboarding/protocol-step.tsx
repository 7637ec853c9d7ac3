import type { ProtocolKey } from '@contracts/records'
import type { ReactNode } from 'react'
import { Redirect } from 'expo-router'
import { useState } from 'react'
import { ProtocolPicker } from '@/components/protocols/protocol-picker'
import { Button } from '@/components/ui/button'
import { DEFAULT_TOTONOU_TARGET, PROTOCOL_NAMES } from '@/domain/protocols/weekly-goal'
import { useLogbook } from '@/hooks/use-logbook'
import { trySave } from '@/lib/try-save'
import { OnboardingStep } from './onboarding-step'

export function ProtocolStep(): ReactNode {
  const profile = useLogbook(state => state.logbook.profile)
  const startEnrollment = useLogbook(state => state.startEnrollment)
  const [protocolKey, setProtocolKey] = useState<ProtocolKey>('laukkanen')

  if (!profile)
    return <Redirect href="/onboarding/profile" />

  // The first enrollment completes onboarding, and the root layout's guard then opens Today.
  function startProtocol(): void {
    trySave(() => startEnrollment({ protocolKey, weeklySessionTarget: protocolKey === 'totonou' ? DEFAULT_TOTONOU_TARGET : null }))
  }

  return (
    <OnboardingStep
      stepNumber={4}
      title="Pick your protocol"
      subtitle="Afterheat compares the weeks you keep it with the weeks you don’t."
      footer={<Button title={`Start ${PROTOCOL_NAMES[protocolKey]}`} onPress={startProtocol} />}
    >
      <ProtocolPicker value={protocolKey} unit={profile.unit} onChange={setProtocolKey} />
    </OnboardingStep>
  )
}
