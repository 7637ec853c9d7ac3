import type { ReactNode } from 'react'
import type { Fact } from '@/components/ui/fact-list'
import { router } from 'expo-router'
import ChartLine from 'lucide-react-native/icons/chart-line'
import Flame from 'lucide-react-native/icons/flame'
import Sunrise from 'lucide-react-native/icons/sunrise'
import { Image } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { FactList } from '@/components/ui/fact-list'
import { Glow } from '@/components/ui/glow'
import { Column } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { useTheme } from '@/hooks/use-theme'

const FEATURES: Fact[] = [
  { icon: Flame, tone: 'hot', title: 'Keep one protocol', text: 'Pick a routine, time your sessions and see your week fill up.' },
  { icon: Sunrise, tone: 'sleep', title: 'Know when to go hot', text: 'Each morning, one call from your HRV, sleep and resting heart rate.' },
  { icon: ChartLine, tone: 'success', title: 'See if it makes a difference', text: 'Weeks you kept it beside weeks you didn’t. If the data is thin, we say so.' },
]

const DARK_MARK: number = require('@/assets/images/splash-dark.png')
const LIGHT_MARK: number = require('@/assets/images/splash-light.png')

// The negative margins cancel the transparent border of the image.
const MARK_STYLE = { width: 104, height: 104, marginLeft: -16, marginVertical: -12 }

export function WelcomeScreen(): ReactNode {
  const { isDark } = useTheme()
  return (
    <Screen
      background={<Glow tone="hot" origin="top" />}
      footer={(
        <>
          <Button title="Get started" onPress={() => router.push('/onboarding/profile')} />
          <Button title="I already have an account" variant="secondary" onPress={() => router.push('/sign-in')} />
          <Button title="Restore from an export file" variant="ghost" isCompact onPress={() => router.push('/import')} />
        </>
      )}
    >
      <Column gap="xxl" justify="center" style={{ flexGrow: 1 }}>
        <Column gap="sm">
          <Image aria-hidden source={isDark ? DARK_MARK : LIGHT_MARK} style={MARK_STYLE} />
          <AppText variant="heading" color="hot">Afterheat</AppText>
          <AppText role="heading" variant="display">Find out what the sauna does for you.</AppText>
        </Column>
        <FactList facts={FEATURES} />
      </Column>
    </Screen>
  )
}
