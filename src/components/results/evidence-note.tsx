import type { ReactNode } from 'react'
import { router } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import { Banner } from '@/components/ui/banner'
import { EVIDENCE_NOTE } from '@/domain/evidence/studies'

export function EvidenceNote(): ReactNode {
  return (
    <Banner
      icon={BookOpen}
      tone="secondary"
      title="What the evidence can say"
      message={EVIDENCE_NOTE}
      actions={[{ label: 'Studies and method', onPress: () => router.navigate('/evidence') }]}
    />
  )
}
