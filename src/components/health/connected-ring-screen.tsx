import type { ReactNode } from 'react'
import type { ReadStatus } from '@/stores/health/source-reader'
import Torus from 'lucide-react-native/icons/torus'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { Screen } from '@/components/ui/screen'
import { StatusCard } from '@/components/ui/status-card'
import { useHealth } from '@/hooks/use-health'
import { getHealthCondition } from '@/lib/health-condition'
import { showToast } from '@/lib/toast'
import { trySave } from '@/lib/try-save'
import { LatestValuesSection } from './latest-values-section'
import { ReadProgress } from './read-progress'

function RingStatusCard({ ringName, status }: { ringName: string, status: ReadStatus }): ReactNode {
  const refresh = useHealth(state => state.refresh)
  const condition = getHealthCondition(status)

  if (condition === 'checking' || condition === 'importing' || condition === 'connected' || condition === 'partial') {
    return (
      <StatusCard icon={Torus} tone="success" title={`${ringName} is connected`} message="On days when your ring has HRV and sleep, its values are the ones that count.">
        <ReadProgress progress={status.progress} />
      </StatusCard>
    )
  }
  return (
    <StatusCard icon={Torus} tone="warning" title={`No new data from ${ringName}`} message="Values read earlier are kept. Sync the ring in its own app and try again, or disconnect and connect it again.">
      <Button title="Try again" isLoading={status.isReading} onPress={() => void refresh()} />
    </StatusCard>
  )
}

export function ConnectedRingScreen({ ringName, status }: { ringName: string, status: ReadStatus }): ReactNode {
  const disconnectRing = useHealth(state => state.disconnectRing)
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmDisconnect(): void {
    setIsConfirming(false)
    if (trySave(disconnectRing))
      showToast({ message: 'Ring disconnected.' })
  }

  return (
    <Screen title="Ring" footer={<Button title="Disconnect" variant="danger" onPress={() => setIsConfirming(true)} />}>
      <RingStatusCard ringName={ringName} status={status} />
      <LatestValuesSection origin="ring" />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Disconnect ${ringName}?`}
        message="Its values are removed from this phone, and Today and your reports stop using them. Your sessions stay."
        confirmLabel="Disconnect and remove"
        isDestructive
        onConfirm={confirmDisconnect}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  )
}
