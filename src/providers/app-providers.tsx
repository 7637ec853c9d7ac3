import type { PropsWithChildren, ReactNode } from 'react'
import type { AppContextValue } from './app-context'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { AppContext } from './app-context'
import { ThemeProvider } from './theme-provider'

function createQueryClient(): QueryClient {
  // Requests run offline too, so that they fail with "No connection" instead of waiting.
  return new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } } })
}

export function AppProviders({ value, children }: PropsWithChildren<{ value: AppContextValue }>): ReactNode {
  const [queryClient] = useState(createQueryClient)
  return (
    <AppContext value={value}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </ThemeProvider>
      </QueryClientProvider>
    </AppContext>
  )
}
