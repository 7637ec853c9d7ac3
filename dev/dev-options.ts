import type { ScenarioKey } from './scenarios'
import { z } from 'zod'
import { HEALTH_MODES } from './fakes/health-modes'
import { BILLING_MODES } from './fakes/sandbox-billing'
import { SCENARIOS } from './scenarios'

export const SCENARIO_KEYS = Object.keys(SCENARIOS) as ScenarioKey[]

/** URL parameters in the browser preview; developer menu items in a development build. */
export const devOptionsSchema = z.object({
  scenario: z.enum(SCENARIO_KEYS).default('fresh'),
  billing: z.enum(BILLING_MODES).default('sandbox'),
  health: z.enum(HEALTH_MODES).default('normal'),
  notifications: z.enum(['granted', 'denied', 'undetermined']).default('granted'),
  apiUrl: z.url().optional(),
})

export type DevOptions = z.infer<typeof devOptionsSchema>
