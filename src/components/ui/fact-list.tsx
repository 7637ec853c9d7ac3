import type { ReactNode } from 'react'
import type { IconComponent } from './icon'
import type { Tone } from '@/theme'
import { AppText } from './app-text'
import { IconCircle } from './icon'
import { Column, Row } from './layout'

export interface Fact {
  icon: IconComponent
  tone: Tone
  title: string
  text: string
}

/** Short explanations, each with an icon. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <Column gap="lg">
      {facts.map(({ icon, tone, title, text }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconCircle icon={icon} tone={tone} />
          <Column fill>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="small" color="secondary">{text}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  )
}
