import type { BillingMode } from '../../dev/fakes/sandbox-billing'
import type { HealthSample } from '@/domain/health/health-sample'
import type { Logbook } from '@/domain/logbook/logbook'
import type { HealthPermission } from '@/services/health/health-source'
import type { Services } from '@/services/services'
import { randomUUID } from 'node:crypto'
import { renderRouter } from 'expo-router/testing-library'
import { hideToast } from '@/lib/toast'
import { AppProviders } from '@/providers/app-providers'
import { createStores } from '@/stores/create-stores'
import { createLogbookStore } from '@/stores/logbook-store'
import { BrowserTabNavigator } from '../../dev/browser/browser-tab-navigator'
import { createDevTokenStorage } from '../../dev/fakes/dev-token-storage'
import { createSandboxBilling } from '../../dev/fakes/sandbox-billing'
import { createFakeAlarmPlayer } from '../fakes/fake-alarm-player'
import { FakeDateTimeInput } from '../fakes/fake-date-time-input'
import { createFakeFileExchange } from '../fakes/fake-file-exchange'
import { createFakeHealthSource } from '../fakes/fake-health-source'
import { createFakeNotifier } from '../fakes/fake-notifier'
import { createInMemoryServer } from '../fakes/in-memory-server'
import { createMemoryStorage } from '../fakes/memory-storage'
import { advanceTime } from './user-actions'

/** A Thursday morning, in the test's time zone. */
export const DEFAULT_NOW = '2027-01-14T09:00'

export interface RenderAppOptions {
  now?: string | number
  url?: string
  /** Written to storage before the app starts. Omit it for a fresh install, or to restart on `services.storage`. */
  logbook?: Logbook
  samples?: HealthSample[]
  healthPermission?: HealthPermission
  isSubscribed?: boolean
  billingMode?: BillingMode
  /** Replaces fakes. Pass the `services` of an unmounted app to restart it. */
  services?: Partial<Services>
}

function createFakeServices({ samples, healthPermission, isSubscribed, billingMode }: RenderAppOptions) {
  return {
    storage: createMemoryStorage(),
    healthStorage: createMemoryStorage(),
    tokenStorage: createDevTokenStorage(createMemoryStorage()),
    healthSource: createFakeHealthSource({ samples, permission: healthPermission }),
    ringSource: null,
    notifier: createFakeNotifier(),
    alarmPlayer: createFakeAlarmPlayer(),
    billing: createSandboxBilling({ storage: createMemoryStorage(), mode: billingMode, isSubscribed }),
    api: createInMemoryServer(),
    fileExchange: createFakeFileExchange(),
    createId: randomUUID,
    setNativeTheme: jest.fn(),
    TabNavigator: BrowserTabNavigator,
    DateTimeInput: FakeDateTimeInput,
  }
}

/** Starts the real routes and stores on fake services and fake timers, and waits for the first health read. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { now = DEFAULT_NOW, url = '/', logbook } = options
  jest.useFakeTimers({ now: new Date(now) })
  hideToast()
  const services = { ...createFakeServices(options), ...options.services }
  if (logbook)
    createLogbookStore(services).getState().updateLogbook(() => logbook)

  const context = { services, stores: createStores(services) }
  const view = renderRouter('src/app', { initialUrl: url, wrapper: ({ children }) => <AppProviders value={context}>{children}</AppProviders> })
  await advanceTime(0)
  await advanceTime(100)
  return { ...view, ...context }
}
