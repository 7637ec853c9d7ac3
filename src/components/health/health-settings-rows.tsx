import type { ReactNode } from 'react'
import { router } from 'expo-router'
import Torus from 'lucide-react-native/icons/torus'
import { ListRow } from '@/components/ui/list'
import { useServices } from '@/hooks/use-app-context'
import { useHealth } from '@/hooks/use-health'
import { getHealthCondition } from '@/lib/health-condition'
import { getHealthNotice } from './health-notices'

export function HealthSettingsRows(): ReactNode {
  const { healthSource } = useServices()
  const { icon, tone, summary } = getHealthNotice(useHealth(getHealthCondition), healthSource)
  const isRingConnected = useHealth(state => state.ring !== null)
  return (
    <>
      <ListRow icon={icon} tone={tone} title="Health access" value={summary} onPress={() => router.navigate('/settings/health')} />
      <ListRow
        icon={Torus}
        tone={isRingConnected ? 'success' : 'secondary'}
        title="Ring"
        value={isRingConnected ? 'Connected' : 'Not connected'}
        onPress={() => router.navigate('/settings/ring')}
      />
    </>
  )
}
