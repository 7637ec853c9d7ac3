import type { DataShortage, Finding, Headline } from './headline'
import type { Report } from './report'
import type { Metric } from '@/domain/health/series'
import { MIN_DAY_COUNT } from './confidence'
import { isBetter } from './metric-comparison'
import { formatList, formatMetricList } from './metric-text'

export interface HeadlineText {
  title: string
  detail: string
}

const FINDING_PHRASES: Record<Metric, { higher: string, lower: string }> = {
  hrv: { higher: 'your HRV runs higher', lower: 'your HRV runs lower' },
  rhr: { higher: 'your resting heart rate runs higher', lower: 'your resting heart rate runs lower' },
  sleep: { higher: 'you sleep longer', lower: 'you sleep less' },
}

const SHORTAGE_TEXTS: Record<DataShortage, HeadlineText> = {
  no_health_data: {
    title: 'No health data yet.',
    detail: 'The report needs HRV, resting heart rate or sleep from a wearable that writes to your phone’s health app.',
  },
  no_finished_week: {
    title: 'Your first week is under way.',
    detail: `A week joins the report once its Sunday is over. A comparison needs ${MIN_DAY_COUNT} days from target weeks and ${MIN_DAY_COUNT} from off weeks, so six weeks or more.`,
  },
  never_missed: {
    title: 'Every week so far is on target.',
    detail: 'That leaves no off weeks to compare with. There’s no need to skip one: if life gets in the way, those weeks will fill in the other side.',
  },
  no_off_week: {
    title: 'No off weeks to compare yet.',
    detail: 'Every week with a session was on target, and weeks with none aren’t compared. There’s no need to cut a week short: if life gets in the way, it will fill in the other side.',
  },
  no_target_week: {
    title: 'No target weeks to compare yet.',
    detail: 'The comparison starts once you have weeks on both sides. If this protocol doesn’t fit your life, you can pick another in Settings.',
  },
  too_few_days: {
    title: 'Too early to tell.',
    detail: `A fair comparison needs ${MIN_DAY_COUNT} days from target weeks and ${MIN_DAY_COUNT} from off weeks. Until then you see averages, but no trend.`,
  },
}

function describeFindings(findings: readonly Finding[]): HeadlineText {
  const phrase = formatList(findings.map(({ metric, isHigher }) => FINDING_PHRASES[metric][isHigher ? 'higher' : 'lower']))
  const verdicts = [true, false].flatMap((isBetterGroup) => {
    const metrics = findings.filter(({ metric, isHigher }) => isBetter(metric, isHigher) === isBetterGroup).map(({ metric }) => metric)
    return metrics.length === 0 ? [] : [`a ${isBetterGroup ? 'better' : 'worse'} result for ${formatMetricList(metrics)}`]
  })
  return {
    title: `${phrase.charAt(0).toUpperCase()}${phrase.slice(1)} in weeks you hit your target.`,
    detail: `That’s ${verdicts.join(', and ')}. It’s a pattern in your own data, not proof that sauna is the cause.`,
  }
}

function describeUnconfirmed({ kind, metrics }: Extract<Headline, { metrics: Metric[] }>): HeadlineText {
  const names = formatMetricList(metrics)
  switch (kind) {
    case 'early_sign':
      return {
        title: 'An early sign, but it could still be chance.',
        detail: `The gap in ${names} holds week by week, but not clearly enough to rule out luck, so it isn’t a finding yet.`,
      }
    case 'change_over_time':
      return {
        title: 'This could be a change over time.',
        detail: `There’s a gap in ${names}, but your target weeks and off weeks fall in separate stretches. The season, your training or anything else that changed in between could explain it.`,
      }
    case 'does_not_hold':
      return {
        title: 'Nothing holds week by week yet.',
        detail: `The daily numbers show a gap in ${names}, but a few unusual weeks could explain it. More weeks will make it clearer.`,
      }
  }
}

export function describeHeadline({ headline, metrics }: Pick<Report, 'headline' | 'metrics'>): HeadlineText {
  switch (headline.kind) {
    case 'difference':
      return describeFindings(headline.findings)
    case 'needs_data':
      return SHORTAGE_TEXTS[headline.shortage]
    case 'no_difference': {
      const names = formatMetricList(metrics.filter(({ label }) => label !== 'needs_data').map(({ metric }) => metric))
      return {
        title: 'No clear difference between your target and off weeks.',
        detail: `Any gap in ${names} is within your day-to-day variation. A small effect can take many more weeks to show.`,
      }
    }
    default:
      return describeUnconfirmed(headline)
  }
}
