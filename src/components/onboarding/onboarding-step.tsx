import type { PropsWithChildren, ReactNode } from 'react'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/button'
import { Column, Row } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { useTheme } from '@/hooks/use-theme'
import { navigateBack } from '@/lib/navigate-back'
import { radius } from '@/theme'

const STEP_NUMBERS = [1, 2, 3, 4] as const

interface OnboardingStepProps {
  stepNumber: typeof STEP_NUMBERS[number]
  title: string
  subtitle: string
  footer: ReactNode
}

export function OnboardingStep({ stepNumber, title, subtitle, footer, children }: PropsWithChildren<OnboardingStepProps>): ReactNode {
  const { colors } = useTheme()
  return (
    <Screen footer={footer}>
      <Row gap="lg">
        <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
        <Row accessible role="progressbar" aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`} gap="sm" fill>
          {STEP_NUMBERS.map(number => (
            <View key={number} style={{ flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: number <= stepNumber ? colors.text : colors.border }} />
          ))}
        </Row>
      </Row>
      <Column gap="xs">
        <AppText role="heading" variant="display">{title}</AppText>
        <AppText color="secondary">{subtitle}</AppText>
      </Column>
      {children}
    </Screen>
  )
}
