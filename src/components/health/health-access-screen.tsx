import type { ReactNode } from 'react'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { Button } from '@/components/ui/button'
import { ListRow, ListSection } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { StatusCard } from '@/components/ui/status-card'
import { useServices } from '@/hooks/use-app-context'
import { useHealth } from '@/hooks/use-health'
import { getHealthCondition } from '@/lib/health-condition'
import { getHealthNotice } from './health-notices'
import { LatestValuesSection } from './latest-values-section'
import { ReadProgress } from './read-progress'
import { useHealthActions } from './use-health-actions'
import { WearablesSection } from './wearables-section'

function ManageSection(): ReactNode {
  const { hiddenDenialPath } = useServices().healthSource
  const actions = useHealthActions()
  const isReading = useHealth(state => state.isReading)
  return (
    <ListSection title="Manage">
      <ListRow icon={SlidersHorizontal} title="Change access" subtitle={hiddenDenialPath ?? 'Choose what Afterheat may read.'} onPress={actions.open_settings.onPress} />
      <ListRow icon={RefreshCw} title="Read history again" subtitle="For older days that were added or corrected." disabled={isReading} onPress={actions.check_again.onPress} />
    </ListSection>
  )
}

export function HealthAccessScreen(): ReactNode {
  const { healthSource } = useServices()
  const { actionKeys, ...notice } = getHealthNotice(useHealth(getHealthCondition), healthSource)
  const progress = useHealth(state => state.progress)
  const canRead = useHealth(({ permission }) => permission === 'granted' || permission === 'partial')
  const actions = useHealthActions()
  return (
    <Screen title="Health access">
      <StatusCard {...notice}>
        <ReadProgress progress={progress} />
        {actionKeys.map((key, index) => <Button key={key} title={actions[key].label} variant={index === 0 ? 'primary' : 'secondary'} onPress={actions[key].onPress} />)}
      </StatusCard>
      <LatestValuesSection origin="health" />
      {canRead && !actionKeys.includes('open_settings') && <ManageSection />}
      <WearablesSection />
    </Screen>
  )
}
