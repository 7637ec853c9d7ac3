import type { PropsWithChildren, ReactNode } from 'react'
import type { HealthNotice } from './health-notices'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Glow } from '@/components/ui/glow'
import { IconCircle } from '@/components/ui/icon'
import { Column } from '@/components/ui/layout'

/** The lead card of a source's screen. The children are its next steps. */
export function StatusCard({ icon, tone, title, message, children }: PropsWithChildren<Pick<HealthNotice, 'icon' | 'tone' | 'title' | 'message'>>): ReactNode {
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
