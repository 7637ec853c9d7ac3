import { fireEvent, screen } from '@testing-library/react-native'
import { MS_PER_MINUTE } from '@/domain/dates'
import { createEnrollment, createLogbook, createProfile } from '../factories/records'
import { createFakeNotifier } from '../fakes/fake-notifier'
import { renderApp } from './render-app'
import { advanceTime, press, setAppState } from './user-actions'

export function renderToday({ protocolKey = 'laukkanen', profile = {}, notifier = {}, ...options } = {}) {
  const logbook = createLogbook({ profile: createProfile(profile), enrollments: [createEnrollment({ protocolKey })] })
  return renderApp({ logbook, services: { notifier: createFakeNotifier(notifier) }, ...options })
}

export async function openSetup(options?) {
  const app = await renderToday(options)
  await press('Start session')
  return app
}

export async function startSession(options?) {
  const app = await openSetup(options)
  await press('Start')
  return app
}

/** No JavaScript timer fires while the app is suspended. */
export async function suspendApp(minutes) {
  await setAppState('background')
  jest.setSystemTime(Date.now() + minutes * MS_PER_MINUTE)
  await setAppState('active')
}

export async function openReview(options?) {
  const app = await startSession(options)
  await suspendApp(20)
  await press(/Stop alarm/)
  return app
}

export function restartApp(app, minutesLater = 0) {
  app.unmount()
  return renderApp({ services: app.services, now: Date.now() + minutesLater * MS_PER_MINUTE })
}

export async function setSwitch(name, value) {
  fireEvent(screen.getByLabelText(name), 'valueChange', value)
  await advanceTime(0)
}

export const listSessions = app => app.stores.logbook.getState().logbook.sessions
