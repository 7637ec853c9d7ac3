import type { DevOptions } from '../dev-options'
import type { DevPlatform } from '../dev-platform'
import type { ThemePreference } from '@/domain/preferences'
import { devOptionsSchema } from '../dev-options'
import { createBrowserAlarmPlayer } from '../fakes/browser-alarm-player'
import { createBrowserFileExchange } from '../fakes/browser-file-exchange'
import { createDevNotifier } from '../fakes/dev-notifier'
import { addPreviewStyles } from './add-preview-styles'
import { BrowserDateTimeInput } from './browser-date-time-input'
import { renderBrowserStackHeader } from './browser-stack-header'
import { BrowserTabNavigator } from './browser-tab-navigator'
import { ignoreTransformOriginWarning } from './ignore-transform-origin-warning'
import { reportFontScale } from './report-font-scale'

const OPTIONS_KEY = 'dev-options'

/** The router drops the query string at the first navigation, so the browser tab keeps the options for reloads. */
function readOptions(): DevOptions {
  const parameters = Object.fromEntries(new URLSearchParams(location.search))
  const options = devOptionsSchema.parse({ ...JSON.parse(sessionStorage.getItem(OPTIONS_KEY) ?? '{}'), ...parameters })
  sessionStorage.setItem(OPTIONS_KEY, JSON.stringify(options))
  return options
}

function setDocumentTheme(theme: ThemePreference): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme
}

export function createDevPlatform(): DevPlatform {
  ignoreTransformOriginWarning()
  reportFontScale()
  addPreviewStyles()
  const options = readOptions()
  return {
    options,
    hostname: location.hostname,
    services: {
      notifier: createDevNotifier({ permission: options.notifications }),
      alarmPlayer: createBrowserAlarmPlayer(),
      fileExchange: createBrowserFileExchange(),
      setNativeTheme: setDocumentTheme,
      TabNavigator: BrowserTabNavigator,
      renderStackHeader: renderBrowserStackHeader,
      DateTimeInput: BrowserDateTimeInput,
    },
  }
}
