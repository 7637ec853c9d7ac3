import type { ReactNode } from 'react'
import type { Fact } from '@/components/ui/fact-list'
import { router } from 'expo-router'
import Activity from 'lucide-react-native/icons/activity'
import Heart from 'lucide-react-native/icons/heart'
import Lock from 'lucide-react-native/icons/lock'
import Moon from 'lucide-react-native/icons/moon'
import { useState } from 'react'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FactList } from '@/components/ui/fact-list'
import { useServices, useStores } from '@/hooks/use-app-context'
import { OnboardingStep } from './onboarding-step'

const READ_METRICS: Fact[] = [
  { icon: Activity, tone: 'hot', title: 'Heart rate variability', text: 'Overnight, to tell how recovered you are.' },
  { icon: Heart, tone: 'hot', title: 'Resting heart rate', text: 'A jump can mean you should take it easy.' },
  { icon: Moon, tone: 'sleep', title: 'Sleep', text: 'Time asleep and stages, for your sleep score.' },
]

export function HealthStep(): ReactNode {
  const { healthSource } = useServices()
  const healthStore = useStores().health
  const [isRequesting, setIsRequesting] = useState(false)

  // A refusal is not a dead end: Today explains it and offers the way to settings.
  async function requestAndContinue(): Promise<void> {
    setIsRequesting(true)
    await healthStore.getState().requestPermission()
    setIsRequesting(false)
    router.navigate('/onboarding/safety')
  }

  return (
    <OnboardingStep
      stepNumber={2}
      title="Your health data"
      subtitle={`Afterheat reads what your watch, ring or strap writes to ${healthSource.name}.`}
      footer={<Button title="Continue" isLoading={isRequesting} onPress={() => void requestAndContinue()} />}
    >
      <Card><FactList facts={READ_METRICS} /></Card>
      <Banner
        icon={Lock}
        tone="success"
        title="It stays on this phone"
        message="Afterheat only reads, and never uploads health values. Next, your phone asks what to allow. The timer and log work either way."
        actions={[{ label: 'Read the privacy policy', onPress: () => router.push('/privacy') }]}
      />
    </OnboardingStep>
  )
}
