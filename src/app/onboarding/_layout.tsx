import type { ReactNode } from 'react'
import { Stack } from 'expo-router'
import { useStackOptions } from '@/hooks/use-stack-options'

export default function OnboardingLayout(): ReactNode {
  return <Stack screenOptions={{ ...useStackOptions(), headerShown: false }} />
}
