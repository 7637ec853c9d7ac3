import type { Services } from '@/services/services'
import type { Stores } from '@/stores/create-stores'
import { createContext } from 'react'

export interface AppContextValue {
  services: Services
  stores: Stores
}

export const AppContext = createContext<AppContextValue | null>(null)
