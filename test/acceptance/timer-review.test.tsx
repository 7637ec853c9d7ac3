import { fireEvent, screen } from 'expo-router/testing-library'
import { listSessions, openReview, restartApp, startSession, suspendApp } from '../helpers/timer-actions'
import { advanceTime, openTab, press, typeText } from '../helpers/user-actions'

describe('review', () => {
  it('proposes the plan for an alarm dismissed an hour late', async () => {
    await startSession()
    await suspendApp(80)
    await press(/Stop alarm/)
    expect(screen.getByLabelText('Hot, min')).toHaveDisplayValue('20')
  })

  it('saves the edited values', async () => {
    const app = await openReview()
    await typeText('Hot, min', '22')
    await typeText('Note', 'Lakeside')
    await press('Save session')
    expect(listSessions(app)).toMatchObject([{ hotMinutes: 22, note: 'Lakeside' }])
  })

  it('goes to Today after a save, from any tab', async () => {
    const app = await startSession()
    await press('Minimize timer')
    await openTab('Log')
    await suspendApp(20)
    await press(/Stop alarm/)
    await press('Save session')
    expect(app.getPathname()).toBe('/today')
  })

  it('saves once for a double tap', async () => {
    const app = await openReview()
    const button = screen.getByRole('button', { name: 'Save session' })
    fireEvent.press(button)
    fireEvent.press(button)
    await advanceTime(0)
    expect(listSessions(app)).toHaveLength(1)
  })

  it('discards only after confirmation', async () => {
    const app = await openReview()
    await press('Discard session')
    expect(app.stores.timer.getState().timer).not.toBeNull()
    await press('Discard')
    expect([app.stores.timer.getState().timer, listSessions(app), app.getPathname()]).toEqual([null, [], '/today'])
  })

  it('keeps its edits through a restart', async () => {
    const app = await openReview()
    await typeText('Hot, min', '22')
    await restartApp(app)
    await press('Review your session')
    expect(screen.getByLabelText('Hot, min')).toHaveDisplayValue('22')
  })

  it('keeps a note typed while another field is invalid', async () => {
    await openReview()
    await typeText('Hot, min', '600')
    await typeText('Note', 'Lakeside')
    await press('Review later')
    await press('Review your session')
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lakeside')
  })

  it('stays open and says so when the save fails', async () => {
    const app = await openReview()
    app.services.storage.remainingWriteCount = 0
    await press('Save session')
    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen()
    expect(app.getPathname()).toBe('/timer')
  })
})
