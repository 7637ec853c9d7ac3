import type { ProtocolKey, TemperatureUnit } from '@contracts/records'
import type { ReactNode } from 'react'
import { protocolKeySchema } from '@contracts/records'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { IconCircle } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { RadioMark } from '@/components/ui/radio'
import { Touchable } from '@/components/ui/touchable'
import { PROTOCOL_NAMES } from '@/domain/protocols/weekly-goal'
import { useTheme } from '@/hooks/use-theme'
import { PROTOCOL_CARDS } from './protocol-cards'

interface ProtocolPickerProps {
  value: ProtocolKey
  unit: TemperatureUnit
  onChange: (protocolKey: ProtocolKey) => void
}

export function ProtocolPicker({ value, unit, onChange }: ProtocolPickerProps): ReactNode {
  const { colors } = useTheme()
  return (
    <Column role="radiogroup" aria-label="Protocol" gap="md">
      {protocolKeySchema.options.map((protocolKey) => {
        const { icon, tone, formatCadence, studyNote } = PROTOCOL_CARDS[protocolKey]
        const isSelected = protocolKey === value
        return (
          <Touchable key={protocolKey} role="radio" aria-checked={isSelected} onPress={() => onChange(protocolKey)}>
            <Card style={isSelected && { borderColor: colors.text }}>
              <Row gap="md">
                <IconCircle icon={icon} tone={tone} />
                <Column fill>
                  <AppText variant="bodyStrong">{PROTOCOL_NAMES[protocolKey]}</AppText>
                  <AppText variant="small">{formatCadence(unit)}</AppText>
                </Column>
                <RadioMark isSelected={isSelected} />
              </Row>
              <AppText variant="caption" color="secondary">{studyNote}</AppText>
            </Card>
          </Touchable>
        )
      })}
    </Column>
  )
}
