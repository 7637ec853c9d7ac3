import type { AlarmSound } from '@contracts/records'

export const SOUND_ASSETS: Record<AlarmSound, number> = {
  bell: require('../../assets/sounds/bell.wav'),
  pulse: require('../../assets/sounds/pulse.wav'),
  rise: require('../../assets/sounds/rise.wav'),
}
