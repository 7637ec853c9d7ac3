import type { ReactNode } from 'react'
import { useServices } from '@/hooks/use-app-context'

export default function TabLayout(): ReactNode {
  const services = useServices()
  return <services.TabNavigator />
}
