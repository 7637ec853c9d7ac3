import type { PropsWithChildren, ReactNode } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Column } from '@/components/ui/layout'

export function StepHeading({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="display">{title}</AppText>
      <AppText color="secondary">{children}</AppText>
    </Column>
  )
}
