import type { PropsWithChildren, ReactNode } from 'react'
import type { IconComponent } from './icon'
import type { Tone } from '@/theme'
import { AppText } from './app-text'
import { Card } from './card'
import { Glow } from './glow'
import { IconCircle } from './icon'
import { Column } from './layout'

interface StatusCardProps {
  icon: IconComponent
  tone: Tone
  title: string
  message: string
}

/** The first card of a screen about a connection. The children are its details and next steps. */
export function StatusCard({ icon, tone, title, message, children }: PropsWithChildren<StatusCardProps>): ReactNode {
  return (
    <Card>
      <Glow tone={tone} />
      <IconCircle icon={icon} tone={tone} size={56} />
      <Column aria-live="polite" gap="xs">
        <AppText role="heading" variant="title">{title}</AppText>
        <AppText variant="small" color="secondary">{message}</AppText>
      </Column>
      {children}
    </Card>
  )
}
