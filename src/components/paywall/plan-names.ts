import type { PlanPeriod } from '@/domain/billing/plans'

export const PLAN_NAMES: Record<PlanPeriod, string> = { month: 'Monthly', year: 'Yearly' }
