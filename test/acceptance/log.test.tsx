import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'
import { createEnrollment, createLogbook, createProfile, createSession } from '../factories/records'
import { renderApp } from '../helpers/render-app'
import { pickDateTime, press, typeText } from '../helpers/user-actions'

const NOW = '2027-01-14T21:00'

function renderLog(logbookFields = {}) {
  const logbook = createLogbook({ enrollments: [createEnrollment({ startDate: '2027-01-11' })], ...logbookFields })
  return renderApp({ now: NOW, url: '/log', logbook })
}

async function addSessions(...days) {
  for (const day of days) {
    await press('Add past session')
    await pickDateTime('Date', `2027-01-${day}T18:00`)
    await press('Save')
  }
}

function getSessions(app) {
  return app.stores.logbook.getState().logbook.sessions
}

describe('log', () => {
  it('shows the empty state without sessions', async () => {
    await renderLog()
    expect(screen.getByText('No sessions yet. Start one from Today.')).toBeOnTheScreen()
  })

  it('marks a Laukkanen week on target after four sessions of 20 minutes', async () => {
    await renderLog()
    await addSessions(11, 12, 13, 14)
    expect(screen.getByText('On target')).toBeOnTheScreen()
  })

  it('marks a Laukkanen week off target at 3 of 4 sessions', async () => {
    await renderLog()
    await addSessions(11, 12, 13)
    expect(screen.getByText('Off target so far')).toBeOnTheScreen()
    expect(screen.getByText('3 of 4 sessions · 60 min')).toBeOnTheScreen()
  })

  it('lists sessions newest first', async () => {
    await renderLog({ sessions: ['01-11', '01-13', '01-05'].map(day => createSession(`2027-${day}T18:00`)) })
    expect(screen.getAllByText(/^\w+day \d+$/).map(text => text.props.children)).toEqual(['Wednesday 13', 'Monday 11', 'Tuesday 5'])
  })

  it('marks a week before the first enrollment as not counted', async () => {
    await renderLog({ sessions: [createSession('2027-01-05T18:00')] })
    expect(screen.getByText('Not counted')).toBeOnTheScreen()
  })
})

describe('add past session', () => {
  it('shows an error at an invalid field and keeps the typed text', async () => {
    await renderLog()
    await press('Add past session')
    await typeText('Hot, min', '75')
    await press('Save')
    expect(screen.getByText('Enter whole minutes from 1 to 60.')).toBeOnTheScreen()
    expect(screen.getByLabelText('Hot, min')).toHaveDisplayValue('75')
  })

  it('reads back a temperature typed in °C', async () => {
    await renderLog({ profile: createProfile({ unit: 'C' }) })
    await press('Add past session')
    await typeText('Temperature, °C', ' 83,0 ')
    await press('Save')
    expect(screen.getByText(/83°C/)).toBeOnTheScreen()
  })

  it('keeps its values after "Save and add another"', async () => {
    const app = await renderLog()
    await press('Add past session')
    await press('Increase hot')
    await press('Save and add another')
    await press('Previous day')
    await press('Save')
    expect(getSessions(app).map(session => session.hotMinutes)).toEqual([21, 21])
  })

  it('saves once when "Save and add another" is pressed twice', async () => {
    const app = await renderLog()
    await press('Add past session')
    await press('Save and add another')
    await press('Save and add another')
    expect(getSessions(app)).toHaveLength(1)
  })

  it('offers to move the start date for a session before it', async () => {
    await renderLog()
    await press('Add past session')
    await pickDateTime('Date', '2027-01-05T18:00')
    expect(screen.getByRole('button', { name: 'Move my start date back' })).toBeOnTheScreen()
  })

  it('reports a failed write and keeps the form', async () => {
    const app = await renderLog()
    await press('Add past session')
    await typeText('Note', 'Lakeside')
    app.services.storage.remainingWriteCount = 0
    await press('Save')
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lakeside')
  })
})

describe('edit session', () => {
  async function openSession() {
    const app = await renderLog({ sessions: [createSession('2027-01-11T18:00')] })
    await press(/Monday 11/)
    return app
  }

  async function goBackWithUnsavedNote() {
    await openSession()
    await typeText('Note', 'Lakeside')
    act(() => router.back())
  }

  it('updates the week total', async () => {
    await openSession()
    await typeText('Hot, min', '15')
    await press('Save')
    expect(screen.getByText('0 of 4 sessions · 15 min')).toBeOnTheScreen()
  })

  it('leaves the row untouched when nothing changed', async () => {
    const app = await openSession()
    const sessions = getSessions(app)
    await press('Save')
    expect(getSessions(app)).toBe(sessions)
  })

  it('deletes the session', async () => {
    await openSession()
    await press('Delete session')
    expect(screen.getByText('No sessions yet. Start one from Today.')).toBeOnTheScreen()
  })

  it('restores a deleted session on undo', async () => {
    await openSession()
    await press('Delete session')
    await press('Undo')
    expect(screen.getByText('Monday 11')).toBeOnTheScreen()
  })

  it('keeps unsaved edits when going back is cancelled', async () => {
    await goBackWithUnsavedNote()
    await press('Keep editing')
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lakeside')
  })

  it('drops unsaved edits when going back is confirmed', async () => {
    await goBackWithUnsavedNote()
    await press('Discard')
    expect(screen).toHavePathname('/log')
    expect(screen.queryByText(/Lakeside/)).toBeNull()
  })

  it('explains a link to an unknown session', async () => {
    await renderApp({ url: '/session/unknown', logbook: createLogbook() })
    expect(screen.getByText('Session not found')).toBeOnTheScreen()
  })
})
