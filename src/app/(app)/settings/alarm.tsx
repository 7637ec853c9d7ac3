export { AlarmSoundScreen as default } from '@/components/timer/alarm-sound-screen'
