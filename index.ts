import { registerRootComponent } from 'expo'
import { randomUUID } from 'expo-crypto'
import { createMMKV } from 'react-native-mmkv'
import { createBackupApi } from '@/api/create-backup-api'
import { NativeTabNavigator } from '@/components/shell/native-tab-navigator'
import { NativeDateTimeInput } from '@/components/ui/native-date-time-input'
import { getApiUrl } from '@/config/env'
import { createApp } from '@/create-app'
import { createAlarmPlayer } from '@/services/alarm-player/create-alarm-player'
import { setNativeTheme } from '@/services/appearance/set-native-theme'
import { createBilling } from '@/services/billing/create-billing'
import { createFileExchange } from '@/services/file-exchange/create-file-exchange'
import { createHealthSource } from '@/services/health/create-health-source'
import { createNotifier } from '@/services/notifier/create-notifier'
import { createHealthStorage } from '@/services/storage/create-health-storage'
import { createTokenStorage } from '@/services/token-storage/create-token-storage'

const apiUrl = getApiUrl()

registerRootComponent(createApp({
  // By default MMKV discards a file that fails its checksum.
  storage: createMMKV({ id: 'afterheat', recoveryStrategy: 'recover-on-error' }),
  healthStorage: createHealthStorage(),
  tokenStorage: createTokenStorage(),
  healthSource: createHealthSource(),
  ringSource: null,
  notifier: createNotifier(),
  alarmPlayer: createAlarmPlayer(),
  billing: createBilling(),
  api: apiUrl === null ? null : createBackupApi(apiUrl),
  fileExchange: createFileExchange(),
  createId: randomUUID,
  setNativeTheme,
  TabNavigator: NativeTabNavigator,
  DateTimeInput: NativeDateTimeInput,
}))
