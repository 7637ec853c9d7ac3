import type { IconComponent } from '@/components/ui/icon'
import type { BlockKind } from '@/domain/timer/timer-plan'
import type { Tone } from '@/theme'
import Armchair from 'lucide-react-native/icons/armchair'
import Flame from 'lucide-react-native/icons/flame'
import Snowflake from 'lucide-react-native/icons/snowflake'

export const BLOCK_STYLES: Record<BlockKind, { icon: IconComponent, tone: Tone }> = {
  hot: { icon: Flame, tone: 'hot' },
  cold: { icon: Snowflake, tone: 'cold' },
  rest: { icon: Armchair, tone: 'secondary' },
}
