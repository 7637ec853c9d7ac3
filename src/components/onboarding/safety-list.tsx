import type { ReactNode } from 'react'
import type { Fact } from '@/components/ui/fact-list'
import DoorOpen from 'lucide-react-native/icons/door-open'
import GlassWater from 'lucide-react-native/icons/glass-water'
import Info from 'lucide-react-native/icons/info'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { Card } from '@/components/ui/card'
import { FactList } from '@/components/ui/fact-list'

const SAFETY_FACTS: Fact[] = [
  { icon: GlassWater, tone: 'cold', title: 'Water, not alcohol', text: 'Drink before and after. Never combine the sauna with alcohol.' },
  { icon: DoorOpen, tone: 'hot', title: 'Step out if you feel unwell', text: 'Don’t wait for the alarm. Skip the sauna when you’re ill.' },
  { icon: Stethoscope, tone: 'success', title: 'Ask a doctor first', text: 'If you’re pregnant, or have heart disease or uncontrolled blood pressure.' },
  { icon: Info, tone: 'secondary', title: '“Go hot” is not medical clearance', text: 'It only compares this morning with your usual week.' },
]

export function SafetyList(): ReactNode {
  return <Card><FactList facts={SAFETY_FACTS} /></Card>
}
