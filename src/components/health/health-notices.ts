import type { IconComponent } from '@/components/ui/icon'
import type { HealthCondition } from '@/lib/health-condition'
import type { HealthSource } from '@/services/health/health-source'
import type { Tone } from '@/theme'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Download from 'lucide-react-native/icons/download'
import HeartOff from 'lucide-react-native/icons/heart-off'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Hourglass from 'lucide-react-native/icons/hourglass'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'

export type HealthActionKey = 'allow' | 'open_settings' | 'install' | 'update' | 'retry' | 'check_again'

export interface HealthNotice {
  icon: IconComponent
  tone: Tone
  /** A few words for the Settings row. */
  summary: string
  title: string
  message: string
  actionKeys: HealthActionKey[]
}

const NEED_TEXT = 'Readiness and results need your heart and sleep data.'

function getUnavailableNotice({ name, openStoreListing }: HealthSource): HealthNotice {
  const style = { tone: 'warning', summary: 'Not available' } as const
  return openStoreListing
    ? { ...style, icon: Download, title: `${name} isn’t installed`, message: `${NEED_TEXT} Install ${name}, which needs Android 9 or later, and link your wearable’s app to it.`, actionKeys: ['install'] }
    : { ...style, icon: HeartOff, title: `${name} isn’t available here`, message: `${NEED_TEXT} The timer and log work without it.`, actionKeys: [] }
}

function getEmptyNotice({ name, hiddenDenialPath }: HealthSource): HealthNotice {
  const cause = hiddenDenialPath
    ? `Either access is off or your wearable hasn’t synced lately. See ${hiddenDenialPath}.`
    : `Nothing has arrived in two weeks. Turn on sharing with ${name} in your wearable’s app.`
  return { icon: HeartOff, tone: 'warning', summary: 'No recent data', title: 'No recent health data', message: `${NEED_TEXT} ${cause}`, actionKeys: ['open_settings', 'check_again'] }
}

const NOTICE_BUILDERS: Record<HealthCondition, (source: HealthSource) => HealthNotice> = {
  checking: ({ name }) => ({ icon: HeartPulse, tone: 'secondary', summary: 'Checking…', title: 'Checking access', message: `Asking ${name} what Afterheat may read.`, actionKeys: [] }),
  unavailable: getUnavailableNotice,
  update_required: ({ name }) => ({
    icon: Download,
    tone: 'warning',
    summary: 'Update needed',
    title: `${name} needs an update`,
    message: `${NEED_TEXT} Install the latest ${name}, then come back.`,
    actionKeys: ['update'],
  }),
  undetermined: ({ name }) => ({
    icon: HeartPulse,
    tone: 'hot',
    summary: 'Not connected',
    title: `Connect ${name}`,
    message: `${NEED_TEXT} It stays on this phone.`,
    actionKeys: ['allow'],
  }),
  denied: () => ({
    icon: HeartOff,
    tone: 'warning',
    summary: 'Off',
    title: 'Health access is off',
    message: `${NEED_TEXT} The timer and log work without it.`,
    actionKeys: ['open_settings'],
  }),
  importing: () => ({
    icon: RefreshCw,
    tone: 'secondary',
    summary: 'Reading history…',
    title: 'Reading your history',
    message: 'Newest days come first. You can keep using the app.',
    actionKeys: [],
  }),
  rate_limited: ({ name }) => ({
    icon: Hourglass,
    tone: 'warning',
    summary: 'Paused',
    title: 'Reading is paused',
    message: `${name} limits how much an app reads at once. Try again in a few minutes to carry on where it stopped.`,
    actionKeys: ['retry'],
  }),
  failed: ({ name }) => ({
    icon: CircleAlert,
    tone: 'warning',
    summary: 'Couldn’t update',
    title: `Couldn’t update from ${name}`,
    message: 'Values read earlier are kept. If this happens again, check that your phone has free space.',
    actionKeys: ['retry'],
  }),
  empty: getEmptyNotice,
  partial: () => ({
    icon: HeartPulse,
    tone: 'warning',
    summary: 'Partly on',
    title: 'Some health data isn’t shared',
    message: 'Readiness and results use what you allowed. They are better with HRV, resting heart rate and sleep together.',
    actionKeys: ['allow', 'open_settings'],
  }),
  connected: ({ name }) => ({
    icon: HeartPulse,
    tone: 'success',
    summary: 'Connected',
    title: `Reading from ${name}`,
    message: 'Afterheat updates each time you open it. It only reads, and your health values stay on this phone.',
    actionKeys: [],
  }),
}

export function getHealthNotice(condition: HealthCondition, source: HealthSource): HealthNotice {
  return NOTICE_BUILDERS[condition](source)
}
