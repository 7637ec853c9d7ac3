import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import Activity from 'lucide-react-native/icons/activity'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Lock from 'lucide-react-native/icons/lock'
import Moon from 'lucide-react-native/icons/moon'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Torus from 'lucide-react-native/icons/torus'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FactList } from '@/components/ui/fact-list'
import { Screen } from '@/components/ui/screen'
import { StatusCard } from '@/components/ui/status-card'
import { useServices } from '@/hooks/use-app-context'
import { useHealth } from '@/hooks/use-health'
import { showToast } from '@/lib/toast'
import { ConnectedRingScreen } from './connected-ring-screen'

/** For a build without a ring source: rings are read through the health store. */
function IndirectRingScreen(): ReactNode {
  const { name } = useServices().healthSource
  return (
    <Screen title="Ring" footer={<Button title="Open Health access" onPress={() => router.navigate('/settings/health')} />}>
      <StatusCard icon={Torus} tone="secondary" title="Not connected" message={`Afterheat has no direct link to a ring maker. A ring that writes to ${name} already counts.`} />
      <Card>
        <FactList
          facts={[
            { icon: Smartphone, tone: 'secondary', title: 'Open your ring’s app', text: `Turn on sharing with ${name} for sleep and heart data.` },
            { icon: HeartPulse, tone: 'hot', title: 'Check that it arrives', text: 'Health access shows the latest values and which app wrote them.' },
          ]}
        />
      </Card>
    </Screen>
  )
}

function ConnectRingScreen({ ringName }: { ringName: string }): ReactNode {
  const { name } = useServices().healthSource
  const connection = useMutation({
    mutationFn: useHealth(state => state.connectRing),
    onSuccess: isAllowed => showToast({ message: isAllowed ? 'Ring connected.' : 'Access wasn’t allowed, so the ring isn’t connected.' }),
    onError: () => showToast({ message: `Couldn’t connect ${ringName}. Check your connection and try again.` }),
  })
  return (
    <Screen title="Ring" footer={<Button title={`Connect ${ringName}`} isLoading={connection.isPending} onPress={() => connection.mutate()} />}>
      <StatusCard icon={Torus} tone="secondary" title="Not connected" message={`Connect to read your ring directly. A ring that writes to ${name} already counts without this.`} />
      <Card>
        <FactList
          facts={[
            { icon: Moon, tone: 'sleep', title: 'The ring comes first', text: `Its HRV and sleep are used over ${name} on days with both.` },
            { icon: Activity, tone: 'hot', title: 'Each device has its own baseline', text: 'Switching between ring and watch can’t cause a false Skip.' },
            { icon: Lock, tone: 'success', title: 'It stays on this phone', text: 'Disconnecting removes the ring’s values again.' },
          ]}
        />
      </Card>
    </Screen>
  )
}

export function RingScreen(): ReactNode {
  const { ringSource } = useServices()
  const status = useHealth(state => state.ring)
  if (!ringSource)
    return <IndirectRingScreen />
  return status ? <ConnectedRingScreen ringName={ringSource.name} status={status} /> : <ConnectRingScreen ringName={ringSource.name} />
}
