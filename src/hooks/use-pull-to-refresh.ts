import { useState } from 'react'

/** `isRefreshing` covers only a pull, so a background read does not move the screen's content. */
export function usePullToRefresh(refresh: () => Promise<void>): { isRefreshing: boolean, onRefresh: () => void } {
  const [isRefreshing, setIsRefreshing] = useState(false)

  function onRefresh(): void {
    setIsRefreshing(true)
    void refresh().finally(() => setIsRefreshing(false))
  }

  return { isRefreshing, onRefresh }
}
