import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { useFonts } from 'expo-font'
import { hideAsync } from 'expo-splash-screen'
import { useEffect } from 'react'

/** Keeps the splash screen up until the fonts have loaded, or have failed and the system font applies. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold })
  const isReady = isLoaded || error !== null

  useEffect(() => {
    if (isReady)
      void hideAsync()
  }, [isReady])

  return isReady
}
