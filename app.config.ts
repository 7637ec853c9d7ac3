import type { ExpoConfig } from 'expo/config'
import { z } from 'zod'
import { version } from './package.json'

const APPLICATION_ID = 'app.afterheat'
const IMAGES = './src/assets/images'
const SOUNDS = './src/assets/sounds'

// Expo evaluates this file before it bundles, so an invalid address fails the build and never reaches a phone.
const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim()
if (apiUrl && !z.url({ protocol: /^https$/ }).safeParse(apiUrl).success)
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl}"`)

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  icon: { light: `${IMAGES}/icon.png`, dark: `${IMAGES}/icon-dark.png`, tinted: `${IMAGES}/icon-tinted.png` },
  config: { usesNonExemptEncryption: false },
  entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  infoPlist: {
    NSAlarmKitUsageDescription: 'Afterheat rings an alarm when your time in the sauna is up, even when your phone is locked or on silent.',
  },
}

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  adaptiveIcon: {
    backgroundImage: `${IMAGES}/android-icon-background.png`,
    foregroundImage: `${IMAGES}/android-icon-foreground.png`,
    monochromeImage: `${IMAGES}/android-icon-monochrome.png`,
  },
  permissions: [
    'android.permission.VIBRATE',
    'android.permission.health.READ_HEALTH_DATA_HISTORY',
    'android.permission.health.READ_HEART_RATE_VARIABILITY',
    'android.permission.health.READ_RESTING_HEART_RATE',
    'android.permission.health.READ_SLEEP',
  ],
  // The project template and the libraries declare these for features that the app does not use.
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
}

const plugins: ExpoConfig['plugins'] = [
  './plugins/with-android-backup-rules',
  './plugins/with-exact-alarms',
  './plugins/with-local-notifications-only',
  'expo-router',
  'react-native-health-connect',
  ['@kingstinct/react-native-healthkit', {
    background: false,
    NSHealthShareUsageDescription: 'Afterheat reads your heart rate variability, resting heart rate and sleep to tell you how ready you are for heat and to compare your weeks. They stay on this phone.',
    // App Store validation asks for this string because the library links HealthKit's write calls.
    NSHealthUpdateUsageDescription: 'Afterheat only reads from Apple Health and never writes to it.',
  }],
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  ['expo-build-properties', {
    // Health Connect needs API 26. Resource shrinking stays off: it can remove the alarm sounds, which are looked up by name.
    android: { minSdkVersion: 26, enableMinifyInReleaseBuilds: true },
    // The iOS 27 SDK requires the scene life cycle.
    ios: { enableSceneSupport: true },
  }],
  ['expo-notifications', {
    icon: `${IMAGES}/notification-icon.png`,
    color: '#C2410C',
    sounds: [`${SOUNDS}/bell.wav`, `${SOUNDS}/pulse.wav`, `${SOUNDS}/rise.wav`],
  }],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  ['expo-splash-screen', {
    image: `${IMAGES}/splash-light.png`,
    imageWidth: 160,
    backgroundColor: '#F7F7F8',
    dark: { image: `${IMAGES}/splash-dark.png`, backgroundColor: '#000000' },
  }],
]

const config: ExpoConfig = {
  name: 'Afterheat',
  slug: 'afterheat',
  scheme: 'afterheat',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGES}/icon.png`,
  ios,
  android,
  plugins,
  experiments: { typedRoutes: true, reactCompiler: true },
}

export default config
