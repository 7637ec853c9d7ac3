import type { DevPlatform } from './dev-platform'
import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'
import { createApp } from '@/create-app'
import { createDevServices } from './create-dev-services'
import '@expo/metro-runtime'

/* eslint-disable ts/no-require-imports -- Each module uses APIs at import time that the other platform lacks. */
const { createDevPlatform }: { createDevPlatform: () => DevPlatform } = Platform.OS === 'web'
  ? require('./browser/create-dev-platform')
  : require('./phone/create-dev-platform')
/* eslint-enable ts/no-require-imports */

registerRootComponent(createApp(createDevServices(createDevPlatform())))
