import type { DevOptions } from '../dev-options'
import type { DevPlatform } from '../dev-platform'
import { reloadAppAsync } from 'expo'
import Constants from 'expo-constants'
import { registerDevMenuItems } from 'expo-dev-client'
import { createMMKV } from 'react-native-mmkv'
import { NativeTabNavigator } from '@/components/shell/native-tab-navigator'
import { NativeDateTimeInput } from '@/components/ui/native-date-time-input'
import { createAlarmPlayer } from '@/services/alarm-player/create-alarm-player'
import { setNativeTheme } from '@/services/appearance/set-native-theme'
import { createFileExchange } from '@/services/file-exchange/create-file-exchange'
import { createNotifier } from '@/services/notifier/create-notifier'
import { devOptionsSchema, SCENARIO_KEYS } from '../dev-options'
import { BILLING_MODES } from '../fakes/sandbox-billing'
import { SCENARIOS } from '../scenarios'

const OPTIONS_KEY = 'options'

export function createDevPlatform(): DevPlatform {
  const optionsStorage = createMMKV({ id: 'dev-options' })
  const options = devOptionsSchema.parse(JSON.parse(optionsStorage.getString(OPTIONS_KEY) ?? '{}'))

  function restartWith(changes: Partial<DevOptions>): void {
    optionsStorage.set(OPTIONS_KEY, JSON.stringify({ ...options, ...changes }))
    void reloadAppAsync()
  }

  void registerDevMenuItems([
    ...SCENARIO_KEYS.map(scenario => ({ name: `Scenario: ${SCENARIOS[scenario].title}`, callback: () => restartWith({ scenario }) })),
    ...BILLING_MODES.map(billing => ({ name: `Billing: ${billing}`, callback: () => restartWith({ billing }) })),
  ])

  return {
    options,
    hostname: new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname,
    services: { notifier: createNotifier(), alarmPlayer: createAlarmPlayer(), fileExchange: createFileExchange(), setNativeTheme, TabNavigator: NativeTabNavigator, DateTimeInput: NativeDateTimeInput },
  }
}
