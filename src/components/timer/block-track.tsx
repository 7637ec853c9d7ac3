import type { ReactNode } from 'react'
import type { Block, TimerPlan } from '@/domain/timer/timer-plan'
import { StyleSheet, View } from 'react-native'
import { Row } from '@/components/ui/layout'
import { listBlocks } from '@/domain/timer/timer-plan'
import { useTheme } from '@/hooks/use-theme'
import { useTimer } from '@/hooks/use-timer'
import { radius, spacing } from '@/theme'
import { BLOCK_STYLES } from './block-styles'

const TRACK_HEIGHT = 8
const TRACK_ALPHA_HEX = '40'
/** A segment is too short to show every second, so it advances in steps of this fraction. */
const PROGRESS_STEP = 0.05

const styles = StyleSheet.create({
  track: { gap: 3 },
  segment: { height: TRACK_HEIGHT, minWidth: TRACK_HEIGHT, flexBasis: 0, borderRadius: radius.pill, overflow: 'hidden' },
})

function BlockSegment({ block, index }: { block: Block, index: number }): ReactNode {
  const color = useTheme().colors[BLOCK_STYLES[block.kind].tone]
  const fraction = useTimer(({ timer, remainingSeconds }) => {
    const currentIndex = timer?.endedBlocksMs.length ?? 0
    if (index !== currentIndex)
      return index < currentIndex ? 1 : 0
    return Math.floor((1 - remainingSeconds / (block.minutes * 60)) / PROGRESS_STEP) * PROGRESS_STEP
  })
  const startsLaterSet = block.kind === 'hot' && block.setIndex > 0

  return (
    <View style={[styles.segment, { flexGrow: block.minutes, backgroundColor: color + TRACK_ALPHA_HEX, marginLeft: startsLaterSet ? spacing.sm : 0 }]}>
      <View style={{ width: `${fraction * 100}%`, height: '100%', backgroundColor: color }} />
    </View>
  )
}

/** One segment per block, in proportion to its minutes. The text beside it carries the meaning. */
export function BlockTrack({ plan }: { plan: TimerPlan }): ReactNode {
  return (
    <Row aria-hidden style={styles.track}>
      {listBlocks(plan).map((block, index) => <BlockSegment key={`${block.setIndex}-${block.kind}`} block={block} index={index} />)}
    </Row>
  )
}
