import type { ReactNode } from 'react'
import ChartLine from 'lucide-react-native/icons/chart-line'
import Scale from 'lucide-react-native/icons/scale'
import Users from 'lucide-react-native/icons/users'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Glow } from '@/components/ui/glow'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'

const BENEFITS = [
  { icon: Scale, text: 'HRV, resting heart rate and sleep in target weeks beside off weeks' },
  { icon: ChartLine, text: 'Your eight-week trend' },
  { icon: Users, text: 'How you compare for your age' },
]

export function BenefitsCard(): ReactNode {
  return (
    <Card>
      <Glow tone="hot" />
      <AppText role="heading" variant="title">See what changes in your sauna weeks</AppText>
      <Column gap="sm">
        {BENEFITS.map(({ icon, text }) => (
          <Row key={text} gap="md" align="flex-start">
            <Icon icon={icon} color="hot" />
            <AppText variant="small">{text}</AppText>
          </Row>
        ))}
      </Column>
    </Card>
  )
}
