import type { ScenarioKey } from './scenarios'
import { z } from 'zod'
import { BILLING_MODES } from './fakes/sandbox-billing'
import { SCENARIOS } from './scenarios'

export const SCENARIO_KEYS = Object.keys(SCENARIOS) as ScenarioKey[]

/** URL parameters in the browser preview; developer menu items in a development build. */
export const devOptionsSchema = z.object({
  scenario: z.enum(SCENARIO_KEYS).default('fresh'),
  billing: z.enum(BILLING_MODES).default('sandbox'),
  notifications: z.enum(['granted', 'denied', 'undetermined']).default('granted'),
  apiUrl: z.url().optional(),
})

export type DevOptions = z.infer<typeof devOptionsSchema>
