jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-reanimated/mock', () => ({ ...jest.requireActual('react-native-reanimated/mock'), useReducedMotion: jest.fn(() => true) }))
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'))
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }))
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
  renderToImageAsync: async () => ({ uri: 'file:///glyph.png', width: 24, height: 24, scale: 1 }),
}))

// The preset's AppState never emits. `setAppState` drives this one.
jest.mock('react-native/Libraries/AppState/AppState', () => {
  const listeners = new Set()
  const appState = {
    currentState: 'active',
    addEventListener: (type, listener) => {
      if (type === 'change')
        listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    emitChange: (state) => {
      appState.currentState = state
      listeners.forEach(listener => listener(state))
    },
  }
  return { __esModule: true, default: appState }
})

beforeEach(() => {
  require('react-native').AppState.currentState = 'active'
})
