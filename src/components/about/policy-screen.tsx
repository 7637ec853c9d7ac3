import type { ReactNode } from 'react'
import { useNavigation } from 'expo-router'
import X from 'lucide-react-native/icons/x'
import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { navigateBack } from '@/lib/navigate-back'

export interface Policy {
  title: string
  headline: string
  sections: { heading: string, paragraphs: string[] }[]
}

export function PolicyScreen({ policy }: { policy: Policy }): ReactNode {
  // Health Connect can start the app on the privacy screen, with no screen to go back to.
  const hasBackButton = useNavigation().canGoBack()
  return (
    <Screen title={policy.title} headerLeft={!hasBackButton && <IconButton icon={X} label="Close" onPress={navigateBack} />}>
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
