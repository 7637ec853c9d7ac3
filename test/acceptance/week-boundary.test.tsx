import { screen } from 'expo-router/testing-library'
import { createLogbook, createSession } from '../factories/records'
import { renderApp } from '../helpers/render-app'
import { advanceTime, setAppState } from '../helpers/user-actions'

function renderWithSundaySession(now, url) {
  return renderApp({ now, url, logbook: createLogbook({ sessions: [createSession('2027-01-10T20:00')] }) })
}

async function setClock(localTime) {
  await setAppState('background')
  jest.setSystemTime(new Date(localTime))
  await setAppState('active')
}

describe('week boundary', () => {
  it('starts a new week on Today at midnight', async () => {
    await renderWithSundaySession('2027-01-10T23:59:30', '/today')
    await advanceTime(60_000)
    expect(screen.getByText('0 of 4 sessions, 0 of 80 minutes')).toBeOnTheScreen()
  })

  it('returns to the previous week when the clock is set back', async () => {
    await renderWithSundaySession('2027-01-11T00:30', '/today')
    await setClock('2027-01-10T23:30')
    expect(screen.getByText('1 of 4 sessions, 20 of 80 minutes')).toBeOnTheScreen()
  })

  it('keeps a session in the log when the clock is set to before its week', async () => {
    await renderWithSundaySession('2027-01-11T00:30', '/log')
    await setClock('2027-01-02T12:00')
    expect(screen.getByText('Sunday 10')).toBeOnTheScreen()
  })
})
