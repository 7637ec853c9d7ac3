import type { ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Badge } from '@/components/ui/badge'
import { Column, Row } from '@/components/ui/layout'
import { ListSection, listStyles } from '@/components/ui/list'

const METRIC_TONES = { 'HRV': 'hot', 'Resting HR': 'hot', 'Resting HR on some plans': 'hot', 'Sleep stages': 'sleep', 'Sleep time': 'sleep' } as const

type WearableTable = Record<string, (keyof typeof METRIC_TONES)[]>

const HEALTH_KIT_WEARABLES: WearableTable = {
  'Apple Watch': ['HRV', 'Resting HR', 'Sleep stages'],
  'Fitbit': ['Resting HR', 'Sleep stages'],
  'Garmin': ['Resting HR', 'Sleep stages'],
  'Oura': ['Sleep stages'],
  'Whoop': ['Resting HR', 'Sleep time'],
}

const HEALTH_CONNECT_WEARABLES: WearableTable = {
  Fitbit: ['HRV', 'Resting HR', 'Sleep stages'],
  Garmin: ['Sleep stages'],
  Oura: ['HRV', 'Sleep stages'],
  Samsung: ['Sleep stages'],
  Whoop: ['Resting HR on some plans', 'Sleep time'],
}

export function WearablesSection(): ReactNode {
  const wearables = Platform.OS === 'android' ? HEALTH_CONNECT_WEARABLES : HEALTH_KIT_WEARABLES
  return (
    <ListSection title="What wearables usually share" footer="Makers change this, and some keep HRV in their own app. Afterheat works with whatever arrives.">
      {Object.entries(wearables).map(([name, metrics]) => (
        <View key={name} style={listStyles.row}>
          <Column gap="xs" fill>
            <AppText variant="bodyStrong">{name}</AppText>
            <Row gap="xs" wrap>
              {metrics.map(metric => <Badge key={metric} label={metric} tone={METRIC_TONES[metric]} />)}
            </Row>
          </Column>
        </View>
      ))}
    </ListSection>
  )
}
