import { Platform } from 'react-native'
import { createHealthSource } from '@/services/health/create-health-source'

// Both libraries run unmocked. Only the running platform's native module exists, and it reports no health store.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: (name) => {
      if (require('react-native').Platform.OS !== 'ios')
        throw new Error(`HybridObject ${name} is not registered`)
      return new Proxy({}, { get: () => () => false })
    },
  },
}))
jest.mock('react-native-health-connect', () => {
  const { NativeModules, Platform } = require('react-native')
  if (Platform.OS === 'android')
    NativeModules.HealthConnect = { getSdkStatus: async () => 1 }
  return jest.requireActual('react-native-health-connect')
})

it('picks the health store of the platform', () => {
  expect(createHealthSource().name).toBe(Platform.select({ ios: 'Apple Health', android: 'Health Connect' }))
})

it('reaches the native module of the platform and no other', async () => {
  expect(await createHealthSource().getPermission()).toBe('unavailable')
})
