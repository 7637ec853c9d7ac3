import { router } from 'expo-router'

/** The `weekStart` route parameter of the "So far" report. */
export const SO_FAR_PARAMETER = 'so-far'

export function openReport(weekStart: string): void {
  router.navigate({ pathname: '/report/[weekStart]', params: { weekStart } })
}
