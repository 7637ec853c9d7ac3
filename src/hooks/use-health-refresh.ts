import { useForeground } from './use-foreground'
import { useHealth } from './use-health'

/** Reads the recent health data on mount and on foreground. Mount it once. */
export function useHealthRefresh(): void {
  const refresh = useHealth(state => state.refresh)
  useForeground(() => void refresh())
}
