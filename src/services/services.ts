import type { NativeStackNavigationOptions } from 'expo-router'
import type { ComponentType } from 'react'
import type { AlarmPlayer } from './alarm-player/alarm-player'
import type { Billing } from './billing/billing'
import type { FileExchange } from './file-exchange/file-exchange'
import type { HealthSource } from './health/health-source'
import type { Notifier } from './notifier/notifier'
import type { KeyValueStorage } from './storage/key-value-storage'
import type { TokenStorage } from './token-storage/token-storage'
import type { BackupApi } from '@/api/backup-api'
import type { ThemePreference } from '@/domain/preferences'

export interface DateTimeInputProps {
  mode: 'date' | 'time'
  /** The accessibility label. */
  label: string
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  /** Receives `value` with only its date, or only its time, changed. */
  onChange: (value: Date) => void
}

/** Everything that only a phone or a server provides. An entry point passes it to `createApp`. */
export interface Services {
  storage: KeyValueStorage
  /** Separate from `storage`, so that it can be left out of the platforms' cloud backups. */
  healthStorage: KeyValueStorage
  tokenStorage: TokenStorage
  healthSource: HealthSource
  /** Null when the build has no ring adapter. */
  ringSource: HealthSource | null
  notifier: Notifier
  alarmPlayer: AlarmPlayer
  billing: Billing
  /** Null when the build has no server address. */
  api: BackupApi | null
  fileExchange: FileExchange
  createId: () => string
  /** Applies the theme to native controls, such as the keyboard and the pickers. */
  setNativeTheme: (theme: ThemePreference) => void
  TabNavigator: ComponentType
  /** Replaces the native header of every stack. */
  renderStackHeader?: NativeStackNavigationOptions['header']
  DateTimeInput: ComponentType<DateTimeInputProps>
}
