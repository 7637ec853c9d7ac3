import type { ReactNode } from 'react'
import { TabScreen } from '@/components/ui/tab-screen'

export default function TodayRoute(): ReactNode {
  return <TabScreen title="Today" />
}
