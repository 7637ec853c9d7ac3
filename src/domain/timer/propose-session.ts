import type { MinuteField } from '@contracts/records'
import type { Timer } from './timer'
import type { Block, BlockKind } from './timer-plan'
import type { SessionDraft } from '@/domain/logbook/sessions'
import { getMinuteRange, SESSION_LIMITS } from '@contracts/records'
import { MS_PER_MINUTE, toInstant } from '@/domain/dates'
import { calculateSum, clampToRange } from '@/domain/math'
import { listBlocks } from './timer-plan'

interface EndedBlock extends Block {
  runMinutes: number
}

const MIN_HOT_FRACTION_PER_SET = 0.5

function listEndedBlocks({ plan, endedBlocksMs }: Timer): EndedBlock[] {
  return listBlocks(plan)
    .slice(0, endedBlocksMs.length)
    .map((block, index) => ({ ...block, runMinutes: endedBlocksMs[index]! / MS_PER_MINUTE }))
}

/** A set is completed when the timer reached its last block and its hot block ran for at least half its length. */
function countCompletedSets(timer: Timer): number {
  const endedBlocks = listEndedBlocks(timer)
  const firstUnreachedSetIndex = listBlocks(timer.plan)[endedBlocks.length]?.setIndex ?? timer.plan.sets
  return endedBlocks.filter(block =>
    block.kind === 'hot' && block.setIndex < firstUnreachedSetIndex && block.runMinutes >= block.minutes * MIN_HOT_FRACTION_PER_SET,
  ).length
}

/** Returns the session that a finished timer ran, within the limits of `sessionSchema`. */
export function proposeSession(timer: Timer): SessionDraft {
  const endedBlocks = listEndedBlocks(timer)
  const sets = clampToRange(countCompletedSets(timer), SESSION_LIMITS.sets)

  function sumMinutes(kind: BlockKind): number {
    const field: MinuteField = `${kind}Minutes`
    const minutes = calculateSum(endedBlocks.filter(block => block.kind === kind).map(block => block.runMinutes))
    return clampToRange(Math.round(minutes), getMinuteRange(field, sets))
  }

  return {
    startedAt: toInstant(timer.startedAtMs),
    utcOffsetMinutes: timer.utcOffsetMinutes,
    hotMinutes: sumMinutes('hot'),
    coldMinutes: sumMinutes('cold'),
    restMinutes: sumMinutes('rest'),
    sets,
    endsOnCold: endedBlocks.filter(block => Math.round(block.runMinutes) > 0).at(-1)?.kind === 'cold',
    tempF: timer.plan.tempF,
    source: 'timer',
    note: null,
  }
}
