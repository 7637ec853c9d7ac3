import type { AlarmOptions, AlarmPlayer } from '@/services/alarm-player/alarm-player'

export interface FakeAlarmPlayer extends AlarmPlayer {
  /** The alarms that have been started and not stopped. */
  playing: AlarmOptions[]
}

export function createFakeAlarmPlayer(): FakeAlarmPlayer {
  const player: FakeAlarmPlayer = {
    playing: [],
    playAlarm: (options) => {
      player.playing.push(options)
      return () => {
        player.playing = player.playing.filter(other => other !== options)
      }
    },
  }
  return player
}
