import type { ProtocolKey, TemperatureUnit } from '@contracts/records'
import type { IconComponent } from '@/components/ui/icon'
import type { Tone } from '@/theme'
import Flame from 'lucide-react-native/icons/flame'
import Snowflake from 'lucide-react-native/icons/snowflake'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import { convertFromFahrenheit, DEFAULT_TEMP_F } from '@/domain/temperature'

interface ProtocolCard {
  icon: IconComponent
  tone: Tone
  formatCadence: (unit: TemperatureUnit) => string
  studyNote: string
}

export const PROTOCOL_CARDS: Record<ProtocolKey, ProtocolCard> = {
  laukkanen: {
    icon: Flame,
    tone: 'hot',
    formatCadence: unit => `4–7 a week · 20 min · ${convertFromFahrenheit(DEFAULT_TEMP_F, unit)}°${unit}`,
    studyNote: 'The longevity default. From a 20-year observational study of 2,315 Finnish men.',
  },
  soberg: {
    icon: Snowflake,
    tone: 'cold',
    formatCadence: () => '57 min hot + 11 min cold a week',
    studyNote: 'End on cold. These were the habits of 8 winter swimmers, not a tested dose.',
  },
  totonou: {
    icon: Waves,
    tone: 'sleep',
    formatCadence: () => '2 a week · 3 sets of hot, cold, rest',
    studyNote: 'A ritual for deep calm. One study of about 20 adults saw changes in mood and brain activity.',
  },
  ramp: {
    icon: TrendingUp,
    tone: 'success',
    formatCadence: () => '3 weeks, building to Laukkanen',
    studyNote: 'Starts with two 10-minute sessions a week. A gentle way in, with no study of its own.',
  },
}
