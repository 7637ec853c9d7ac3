import type { ReactNode } from 'react'
import type { Readiness } from '@/domain/readiness/readiness'
import { SessionButton } from '@/components/timer/session-button'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Glow } from '@/components/ui/glow'
import { Icon } from '@/components/ui/icon'
import { Column, Divider, Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { useHealthAccess } from '@/hooks/use-health-access'
import { InputFigure } from './input-figure'
import { getReadinessSummary } from './readiness-summary'

function BankedMinutes({ minutes, targetMinutes }: { minutes: number, targetMinutes: number }): ReactNode {
  return (
    <Column accessible gap="xs">
      <Row justify="space-between" wrap>
        <AppText variant="caption" color="secondary">Heat banked, last 7 days</AppText>
        <AppText variant="captionStrong" isTabular>{`${minutes} of ${targetMinutes} min`}</AppText>
      </Row>
      <ProgressBar fraction={minutes / targetMinutes} />
    </Column>
  )
}

export function ReadinessCard({ readiness }: { readiness: Readiness }): ReactNode {
  const { title, message, icon, tone } = getReadinessSummary(readiness, useHealthAccess())
  const { call, hasMorningData, inputs, bankedMinutes7d, targetMinutes } = readiness

  return (
    <Card>
      {call && <Glow tone={tone} />}
      <Row gap="md">
        <Column fill>
          <AppText variant="small" color="secondary">Heat readiness</AppText>
          <AppText role="heading" variant={call ? 'display' : 'heading'} color={call ? tone : 'text'}>{title}</AppText>
        </Column>
        <Icon icon={icon} size={call ? 44 : 32} color={tone} />
      </Row>
      <AppText variant="small">{message}</AppText>
      <Divider />
      {hasMorningData && (
        <Row gap="sm" align="flex-start" wrap>
          <InputFigure metric="hrv" input={inputs.hrv} />
          <InputFigure metric="sleep" input={inputs.sleep} />
          <InputFigure metric="rhr" input={inputs.rhr} />
        </Row>
      )}
      {targetMinutes !== null && <BankedMinutes minutes={bankedMinutes7d} targetMinutes={targetMinutes} />}
      <SessionButton />
    </Card>
  )
}
