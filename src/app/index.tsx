import type { ReactNode } from 'react'
import { Redirect } from 'expo-router'
import { useIsOnboarded } from '@/hooks/use-logbook'

export default function IndexRoute(): ReactNode {
  return <Redirect href={useIsOnboarded() ? '/today' : '/onboarding'} />
}
