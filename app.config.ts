import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const APPLICATION_ID = 'app.afterheat'

const config: ExpoConfig = {
  name: 'Afterheat',
  slug: 'afterheat',
  scheme: 'afterheat',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: { package: APPLICATION_ID },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
}

export default config
