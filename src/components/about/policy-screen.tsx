import type { ReactNode } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'

export interface Policy {
  title: string
  headline: string
  sections: { heading: string, paragraphs: string[] }[]
}

export function PolicyScreen({ policy }: { policy: Policy }): ReactNode {
  return (
    <Screen title={policy.title}>
      <AppText variant="title">{policy.headline}</AppText>
      {policy.sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <Column gap="sm">
            <AppText role="heading" variant="bodyStrong">{heading}</AppText>
            {paragraphs.map(paragraph => <AppText key={paragraph} variant="small" color="secondary">{paragraph}</AppText>)}
          </Column>
        </Card>
      ))}
    </Screen>
  )
}
