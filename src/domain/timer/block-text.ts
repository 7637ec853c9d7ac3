import type { Timer } from './timer'
import type { Block, BlockKind } from './timer-plan'
import { findNextBlock, getCurrentBlock } from './timer'

export const BLOCK_NAMES: Record<BlockKind, string> = { hot: 'Hot', cold: 'Cold', rest: 'Rest' }

const ALARM_TITLES: Record<BlockKind, string> = { hot: 'Time to step out', cold: 'Out of the cold', rest: 'Rest is over' }

export function formatNextStep(nextBlock: Block | undefined, prefix: string = 'Next'): string {
  return nextBlock ? `${prefix}: ${nextBlock.kind}, ${nextBlock.minutes} min` : `${prefix}: review and save`
}

/** Returns the text that the alarm screen and the notification show at the end of the current block. */
export function getAlarmText(timer: Timer): { title: string, body: string } {
  return { title: ALARM_TITLES[getCurrentBlock(timer).kind], body: formatNextStep(findNextBlock(timer)) }
}

/** Formats 384 as `6:24`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}
