import type { ComponentType } from 'react'
import type { Services } from '@/services/services'
import NetInfo from '@react-native-community/netinfo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { AppProviders } from '@/providers/app-providers'
import { createStores } from '@/stores/create-stores'

const routes = require.context('./app', true, /\.tsx$/)

export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync()
  // By default NetInfo polls a Google address. The link state is all that the app needs.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const context = { services, stores: createStores(services) }

  return function App() {
    return (
      <AppProviders value={context}>
        <ExpoRoot context={routes} />
      </AppProviders>
    )
  }
}
