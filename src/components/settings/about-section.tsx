import type { ReactNode } from 'react'
import Constants from 'expo-constants'
import { router } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import FileText from 'lucide-react-native/icons/file-text'
import Info from 'lucide-react-native/icons/info'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { ListRow, ListSection } from '@/components/ui/list'

export function AboutSection(): ReactNode {
  return (
    <ListSection title="About">
      <ListRow icon={BookOpen} title="The evidence" onPress={() => router.push('/evidence')} />
      <ListRow icon={LifeBuoy} title="Sauna safety" onPress={() => router.push('/safety')} />
      <ListRow icon={ShieldCheck} title="Privacy" onPress={() => router.push('/privacy')} />
      <ListRow icon={FileText} title="Terms of use" onPress={() => router.push('/terms')} />
      <ListRow icon={Info} title="Version" value={Constants.expoConfig?.version} />
    </ListSection>
  )
}
