import type { ReactNode } from 'react'
import type { Metric } from '@/domain/health/series'
import type { InputTrend } from '@/domain/readiness/input-trend'
import type { ReadinessInput } from '@/domain/readiness/readiness-inputs'
import type { Tone } from '@/theme'
import Feather from '@expo/vector-icons/Feather'
import { useWindowDimensions } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Column, Row } from '@/components/ui/layout'
import { getInputTrend } from '@/domain/readiness/input-trend'
import { BASELINE_DAYS } from '@/domain/readiness/readiness-inputs'
import { useTheme } from '@/hooks/use-theme'

const METRIC_TEXTS: Record<Metric, { label: string, unit: string, deltaUnit: string }> = {
  hrv: { label: 'HRV', unit: 'ms', deltaUnit: '%' },
  sleep: { label: 'Sleep score', unit: '', deltaUnit: '' },
  rhr: { label: 'Resting HR', unit: 'bpm', deltaUnit: '' },
}

const ARROW_NAMES = { above: 'arrow-up-right', below: 'arrow-down-right', level: 'arrow-right' } as const
const EFFECT_TONES: Record<InputTrend['effect'], Tone> = { better: 'success', worse: 'warning', neutral: 'secondary' }
const EFFECT_SPOKEN_TEXTS: Record<InputTrend['effect'], string> = { better: 'better than usual', worse: 'worse than usual', neutral: 'no change' }

/** Three figures share a row at 320 points, and wrap when the text is larger. */
const MIN_FIGURE_WIDTH = 76

function Trend({ metric, delta }: { metric: Metric, delta: number }): ReactNode {
  const { colors } = useTheme()
  const { direction, effect, amount } = getInputTrend(metric, delta)
  const text = direction === 'level' ? 'As usual' : `${amount}${METRIC_TEXTS[metric].deltaUnit} ${direction}`
  return (
    <Row role="img" aria-label={`${text}, ${EFFECT_SPOKEN_TEXTS[effect]}`} style={{ gap: 2 }}>
      <Feather name={ARROW_NAMES[direction]} size={13} color={colors[EFFECT_TONES[effect]]} />
      <AppText variant="caption" color={EFFECT_TONES[effect]}>{text}</AppText>
    </Row>
  )
}

function Comparison({ metric, input }: { metric: Metric, input: ReadinessInput | null }): ReactNode {
  if (!input)
    return <AppText variant="caption" color="secondary">No data today</AppText>
  if (input.delta !== null)
    return <Trend metric={metric} delta={input.delta} />
  return (
    <>
      <AppText variant="caption" color="secondary">Building your baseline</AppText>
      <AppText variant="captionStrong" color="secondary">{`${input.baselineDayCount} of ${BASELINE_DAYS.min} days`}</AppText>
    </>
  )
}

export function InputFigure({ metric, input }: { metric: Metric, input: ReadinessInput | null }): ReactNode {
  const { fontScale } = useWindowDimensions()
  const { label, unit } = METRIC_TEXTS[metric]
  return (
    <Column accessible style={{ flexGrow: 1, flexBasis: MIN_FIGURE_WIDTH * fontScale }}>
      <AppText variant="caption" color="secondary">{label}</AppText>
      <Row gap="xs" align="baseline">
        <AppText aria-hidden={!input} variant="heading" color={input ? 'text' : 'secondary'} isTabular>{input ? Math.round(input.value) : '–'}</AppText>
        {input && unit !== '' && <AppText variant="caption" color="secondary">{unit}</AppText>}
      </Row>
      <Comparison metric={metric} input={input} />
    </Column>
  )
}
