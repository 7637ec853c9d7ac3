import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { notificationAsync } from 'expo-haptics'
import { Vibration } from 'react-native'
import { createAlarmPlayer } from '@/services/alarm-player/create-alarm-player'

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }))

let player

const playAlarm = (vibrate = true) => createAlarmPlayer().playAlarm({ sound: 'bell', vibrate })

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers()
  player = { loop: false, play: jest.fn(), pause: jest.fn(), release: jest.fn() }
  jest.mocked(createAudioPlayer).mockReturnValue(player)
  jest.mocked(setAudioModeAsync).mockResolvedValue()
})

afterEach(() => jest.useRealTimers())

describe('createAlarmPlayer', () => {
  it('loops the sound', async () => {
    playAlarm()
    await jest.advanceTimersByTimeAsync(0)
    expect([player.loop, player.play.mock.calls.length]).toEqual([true, 1])
  })

  it('plays in silent mode', () => {
    playAlarm()
    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }))
  })

  it('still plays when the audio mode is refused', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
    jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('Session is busy'))
    playAlarm()
    await jest.advanceTimersByTimeAsync(0)
    warn.mockRestore()
    expect(player.play).toHaveBeenCalled()
  })

  it('does not play after a stop that precedes the audio mode change', async () => {
    playAlarm()()
    await jest.advanceTimersByTimeAsync(0)
    expect(player.play).not.toHaveBeenCalled()
  })

  it('releases the player on stop', () => {
    playAlarm()()
    expect(player.release).toHaveBeenCalled()
  })

  it('repeats the vibration and the haptic', () => {
    playAlarm()
    jest.advanceTimersByTime(13_500)
    expect([jest.mocked(Vibration.vibrate).mock.calls.length, jest.mocked(notificationAsync).mock.calls.length]).toEqual([10, 10])
  })

  it('ends the vibration on stop', () => {
    playAlarm()()
    jest.advanceTimersByTime(10_000)
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1)
    expect(Vibration.cancel).toHaveBeenCalled()
  })

  it('does not vibrate with vibrate=false', () => {
    playAlarm(false)
    jest.advanceTimersByTime(10_000)
    expect(Vibration.vibrate).not.toHaveBeenCalled()
  })
})
