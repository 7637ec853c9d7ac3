import type { ReactNode } from 'react'
import { TabScreen } from '@/components/ui/tab-screen'

export default function ResultsRoute(): ReactNode {
  return <TabScreen title="Results" />
}
