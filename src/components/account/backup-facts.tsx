import type { ReactNode } from 'react'
import type { Fact } from '@/components/ui/fact-list'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { Card } from '@/components/ui/card'
import { FactList } from '@/components/ui/fact-list'

const FACTS: Fact[] = [
  { icon: CloudUpload, tone: 'hot', title: 'Your log moves with you', text: 'Sessions, protocol and profile come back when you sign in on a new phone.' },
  { icon: ShieldCheck, tone: 'success', title: 'Health data stays here', text: 'HRV, resting heart rate and sleep are never uploaded.' },
]

export function BackupFacts(): ReactNode {
  return <Card><FactList facts={FACTS} /></Card>
}
