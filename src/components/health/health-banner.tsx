import type { ReactNode } from 'react'
import { Banner } from '@/components/ui/banner'
import { useServices } from '@/hooks/use-app-context'
import { useHealth } from '@/hooks/use-health'
import { getHealthCondition } from '@/lib/health-condition'
import { getHealthNotice } from './health-notices'
import { ReadProgress } from './read-progress'
import { useHealthActions } from './use-health-actions'

/** Says why health data is missing or incomplete, with the next step. Renders nothing when all is well. */
export function HealthBanner(): ReactNode {
  const { healthSource } = useServices()
  const condition = useHealth(getHealthCondition)
  const progress = useHealth(state => state.progress)
  const actions = useHealthActions()

  if (condition === 'connected' || condition === 'checking')
    return null
  const { icon, tone, title, message, actionKeys } = getHealthNotice(condition, healthSource)
  return (
    <Banner icon={icon} tone={tone} title={title} message={message} actions={actionKeys.map(key => actions[key])}>
      <ReadProgress progress={progress} />
    </Banner>
  )
}
