import { useNetInfo } from '@react-native-community/netinfo'

export function useIsOffline(): boolean {
  // isConnected is null until the first reading.
  return useNetInfo().isConnected === false
}
