import type { ReactNode } from 'react'
import type { DifferenceData, DifferenceText } from './describe-difference'
import type { IconComponent } from '@/components/ui/icon'
import type { Tone } from '@/theme'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import EqualApproximately from 'lucide-react-native/icons/equal-approximately'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { useTheme } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme'
import { describeDifference } from './describe-difference'

const OUTCOME_STYLES: Record<DifferenceText['outcome'], { icon: IconComponent, tone: Tone }> = {
  better: { icon: Check, tone: 'success' },
  worse: { icon: CircleAlert, tone: 'warning' },
  unsettled: { icon: EqualApproximately, tone: 'secondary' },
}

export function DifferenceNote({ comparison }: { comparison: DifferenceData }): ReactNode {
  const { colors } = useTheme()
  const { size, verdict, check, outcome } = describeDifference(comparison)
  const { icon, tone } = OUTCOME_STYLES[outcome]
  return (
    <Row accessible gap="md" style={{ backgroundColor: colors.control, borderRadius: radius.control, padding: spacing.md }}>
      <Icon icon={icon} size={18} color={tone} />
      <Column fill>
        <AppText variant="smallStrong">{size === null ? verdict : `${size}, ${verdict}`}</AppText>
        <AppText variant="small" color="secondary">{check}</AppText>
      </Column>
    </Row>
  )
}
