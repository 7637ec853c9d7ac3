import type { Profile } from '@contracts/records'
import type { ReactNode } from 'react'
import { router } from 'expo-router'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import Thermometer from 'lucide-react-native/icons/thermometer'
import UserRound from 'lucide-react-native/icons/user-round'
import { ControlRow } from '@/components/ui/control-row'
import { ListRow, ListSection } from '@/components/ui/list'
import { useLogbook, useProfile } from '@/hooks/use-logbook'
import { usePreferences } from '@/hooks/use-preferences'
import { trySave } from '@/lib/try-save'
import { SegmentedControl } from './segmented-control'

const UNIT_OPTIONS = [
  { value: 'F', label: '°F', spokenLabel: 'Fahrenheit' },
  { value: 'C', label: '°C', spokenLabel: 'Celsius' },
] as const

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const

const SEX_LABELS = { female: 'Female', male: 'Male' }

function formatProfile({ birthYear, sex }: Profile): string {
  if (birthYear === null || sex === null)
    return 'Add birth year and sex to compare with your peers'
  return `${SEX_LABELS[sex]}, born ${birthYear}`
}

export function PreferencesSection(): ReactNode {
  const profile = useProfile()
  const saveProfile = useLogbook(state => state.saveProfile)
  const theme = usePreferences(state => state.preferences.theme)
  const savePreferences = usePreferences(state => state.savePreferences)
  return (
    <ListSection title="You">
      <ListRow icon={UserRound} title="Profile" subtitle={formatProfile(profile)} onPress={() => router.push('/settings/profile')} />
      <ControlRow icon={Thermometer} title="Temperature">
        <SegmentedControl label="Temperature unit" options={UNIT_OPTIONS} value={profile.unit} onChange={unit => trySave(() => saveProfile({ unit }))} />
      </ControlRow>
      <ControlRow icon={SunMoon} title="Theme">
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={value => trySave(() => savePreferences({ theme: value }))} />
      </ControlRow>
    </ListSection>
  )
}
