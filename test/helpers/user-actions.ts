import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

/** Advances the fake clock, running due timers and the promises that follow them. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Presses the control named `name` and waits for the updates that follow. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }))
  await advanceTime(0)
}

export async function openTab(name: 'Today' | 'Log' | 'Results' | 'Settings') {
  await press(name, 'tab')
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}

/** `localTime` is a wall-clock time such as `2027-01-11T18:00`. */
export async function pickDateTime(label: string, localTime: string) {
  fireEvent(screen.getByLabelText(label), 'change', new Date(localTime))
  await advanceTime(0)
}

export async function setAppState(state: 'active' | 'background') {
  act(() => AppState.emitChange(state))
  await advanceTime(0)
}
