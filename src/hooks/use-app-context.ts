import type { AppContextValue } from '@/providers/app-context'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/create-stores'
import { use } from 'react'
import { AppContext } from '@/providers/app-context'

function useAppContext(): AppContextValue {
  const value = use(AppContext)
  if (!value)
    throw new Error('AppContext is null: render this component inside AppProviders')
  return value
}

export function useServices(): Services {
  return useAppContext().services
}

export function useStores(): Stores {
  return useAppContext().stores
}
