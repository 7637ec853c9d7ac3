import type { ReactNode } from 'react'
import { TabScreen } from '@/components/ui/tab-screen'

export default function SettingsRoute(): ReactNode {
  return <TabScreen title="Settings" />
}
