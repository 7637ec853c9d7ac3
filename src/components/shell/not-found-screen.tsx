import type { ReactNode } from 'react'
import { router } from 'expo-router'
import Unlink from 'lucide-react-native/icons/unlink'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <StateView icon={Unlink} title="Nothing here" message="That link doesn’t lead anywhere in Afterheat.">
        <Button title="Back to Afterheat" onPress={() => router.replace('/')} />
      </StateView>
    </Screen>
  )
}
