import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { hideAsync } from 'expo-splash-screen'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import { useEffect } from 'react'
import { ScrollView } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { screenStyles } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { useTheme } from '@/hooks/use-theme'

/** Replaces the whole navigator after a render error, so it cannot use `Screen`. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { colors } = useTheme()

  useEffect(() => {
    void hideAsync()
  }, [])

  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={screenStyles.content}>
      <StateView icon={CloudAlert} tone="warning" title="Something went wrong" message="Your sessions are still saved on this phone.">
        <Button title="Back to Afterheat" onPress={() => void retry()} />
        <AppText selectable variant="caption" color="secondary" align="center" numberOfLines={4}>{error.message}</AppText>
      </StateView>
    </ScrollView>
  )
}
