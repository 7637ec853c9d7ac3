import type { PropsWithChildren, ReactNode } from 'react'
import type { IconComponent } from './icon'
import type { Tone } from '@/theme'
import { AppText } from './app-text'
import { Button } from './button'
import { Card } from './card'
import { IconCircle } from './icon'
import { Column, Row } from './layout'

export interface BannerAction {
  label: string
  onPress: () => void
}

interface BannerProps {
  icon: IconComponent
  tone?: Tone
  title?: string
  message: string
  actions?: BannerAction[]
}

/** An inline notice with its next steps. */
export function Banner({ icon, tone = 'warning', title, message, actions = [], children }: PropsWithChildren<BannerProps>): ReactNode {
  return (
    <Card>
      <Row gap="md" align={title ? 'flex-start' : 'center'}>
        <IconCircle icon={icon} tone={tone} size={36} />
        <Column gap="xs" fill>
          {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
          <AppText variant="small" color={title ? 'secondary' : 'text'}>{message}</AppText>
        </Column>
      </Row>
      {children}
      {actions.length > 0 && (
        <Row gap="sm" wrap>
          {actions.map(({ label, onPress }) => <Button key={label} title={label} onPress={onPress} variant="secondary" isCompact style={{ flexGrow: 1 }} />)}
        </Row>
      )}
    </Card>
  )
}
