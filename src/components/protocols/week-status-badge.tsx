import type { ReactNode } from 'react'
import type { WeekStatus } from '@/domain/protocols/week-records'
import { Badge } from '@/components/ui/badge'
import { WEEK_STATUS_LABELS } from '@/domain/protocols/week-text'

/** An off week is neutral: it is half of the comparison, not a failure. */
export function WeekStatusBadge({ status }: { status: WeekStatus }): ReactNode {
  return <Badge label={WEEK_STATUS_LABELS[status]} tone={status === 'on_target' ? 'success' : 'secondary'} />
}
