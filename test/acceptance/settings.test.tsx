import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { listWeekRecords } from '@/domain/protocols/week-records'
import { createEnrollment, createLogbook, createProfile, createSession } from '../factories/records'
import { createMorningSamples } from '../factories/samples'
import { renderApp } from '../helpers/render-app'
import { advanceTime, openTab, pickDateTime, press, typeText } from '../helpers/user-actions'

jest.mock('expo-constants', () => ({ ...jest.requireActual('expo-constants').default, expoConfig: { version: '1.2.3', scheme: 'afterheat' } }))

const TODAY = '2027-01-14'

async function openSettings(logbook = createLogbook(), options = {}) {
  const app = await renderApp({ logbook, url: '/settings', ...options })
  return { ...app, getLogbook: () => app.stores.logbook.getState().logbook }
}

describe('profile', () => {
  it('shows a saved birth year in Settings', async () => {
    await openSettings()
    await press(/^Profile/)
    await typeText('Birth year', ' 1984 ')
    await press('Save profile')
    expect(screen.getByText('Female, born 1984')).toBeOnTheScreen()
  })

  it('refuses an invalid birth year', async () => {
    const { getLogbook } = await openSettings()
    await press(/^Profile/)
    await typeText('Birth year', '84')
    await press('Save profile')
    expect(screen.getByText(/Enter a year from/)).toBeOnTheScreen()
    expect(getLogbook().profile.birthYear).toBe(1991)
  })

  it('asks before discarding an edit', async () => {
    await openSettings()
    await press(/^Profile/)
    await typeText('Birth year', '1984')
    act(() => router.back())
    await press('Discard')
    expect(screen.getByText('Female, born 1991')).toBeOnTheScreen()
  })

  it('says what an incomplete profile lacks', async () => {
    await openSettings(createLogbook({ profile: createProfile({ sex: null }) }))
    expect(screen.getByText(/Add birth year and sex/)).toBeOnTheScreen()
  })
})

describe('unit and theme', () => {
  it('shows temperatures in the chosen unit', async () => {
    await openSettings(createLogbook({ sessions: [createSession('2027-01-12T18:00')] }))
    await press('Celsius', 'radio')
    await openTab('Log')
    expect(screen.getByText(/79°C/)).toBeOnTheScreen()
  })

  it('keeps the unit and says so when the write fails', async () => {
    const { services } = await openSettings()
    services.storage.remainingWriteCount = 0
    await press('Celsius', 'radio')
    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: 'Fahrenheit' })).toBeChecked()
  })

  it('keeps the theme after a restart', async () => {
    const { services, unmount } = await openSettings()
    await press('Dark', 'radio')
    unmount()
    await renderApp({ services, url: '/settings' })
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked()
    expect(services.setNativeTheme).toHaveBeenLastCalledWith('dark')
  })
})

describe('protocol', () => {
  async function chooseRamp() {
    await press(/^Laukkanen/)
    await press(/Beginner ramp/, 'radio')
    await press('Switch to Beginner ramp')
  }

  it('shows this week before and after the change', async () => {
    await openSettings(createLogbook({ sessions: [createSession('2027-01-12T18:00', { hotMinutes: 10 })] }))
    await chooseRamp()
    expect(screen.getByText('0 of 4 sessions, 10 of 80 minutes')).toBeOnTheScreen()
    expect(screen.getByText('1 of 2 sessions, 10 of 20 minutes')).toBeOnTheScreen()
  })

  it('changes this week and leaves finished weeks', async () => {
    const { getLogbook } = await openSettings()
    await chooseRamp()
    await press('Switch protocol')
    expect(screen.getByText('Week 1 of 3 · 2 sessions of 10 min')).toBeOnTheScreen()
    expect(listWeekRecords(getLogbook(), TODAY).map(week => week.goal.protocolKey)).toEqual(['laukkanen', 'ramp'])
  })

  it('changes nothing when cancelled', async () => {
    const { getLogbook } = await openSettings()
    await chooseRamp()
    await press('Cancel')
    expect(getLogbook().enrollments).toHaveLength(1)
  })

  it('treats a finished ramp as Laukkanen', async () => {
    await openSettings(createLogbook({ enrollments: [createEnrollment({ protocolKey: 'ramp', startDate: '2026-12-01' })] }))
    await press(/^Laukkanen/)
    expect(screen.getByRole('button', { name: 'Your current protocol' })).toBeDisabled()
  })
})

describe('totonou target', () => {
  const createTotonouLogbook = () => createLogbook({ enrollments: [createEnrollment({ protocolKey: 'totonou', weeklySessionTarget: 2 })] })

  it('is offered only for totonou', async () => {
    await openSettings()
    expect(screen.queryByText('Weekly target')).toBeNull()
  })

  it('applies from this week', async () => {
    const { getLogbook } = await openSettings(createTotonouLogbook())
    await press(/^Weekly target/)
    await press('Increase sessions')
    await press('Save target')
    expect(listWeekRecords(getLogbook(), TODAY).map(week => week.goal.sessionCount)).toEqual([2, 3])
  })

  it('starts no enrollment when it is saved unchanged', async () => {
    const { getLogbook } = await openSettings(createTotonouLogbook())
    await press(/^Weekly target/)
    await press('Save target')
    expect(getLogbook().enrollments).toHaveLength(1)
  })
})

describe('start date', () => {
  async function chooseStartDate(date: string) {
    await press(/^Start date/)
    await pickDateTime('First day', `${date}T00:00`)
  }

  it('says how many weeks it adds', async () => {
    await openSettings()
    await chooseStartDate('2026-11-04')
    expect(screen.getByText('Adds 9 weeks')).toBeOnTheScreen()
  })

  it('cannot move later', async () => {
    await openSettings()
    await chooseStartDate('2027-01-06')
    expect(screen.getByRole('button', { name: 'Move start date' })).toBeDisabled()
  })

  it('moves back by a shortcut', async () => {
    await openSettings()
    await press(/^Start date/)
    await press('3 months earlier')
    await press('Move start date')
    await press('Later')
    expect(screen.getByRole('button', { name: 'Oct 4, 2026' })).toBeOnTheScreen()
  })

  it('says what happens to a ramp', async () => {
    await openSettings(createLogbook({ enrollments: [createEnrollment({ protocolKey: 'ramp', startDate: TODAY })] }))
    await chooseStartDate('2026-11-04')
    expect(screen.getByText(/Its three weeks become Nov 2 – Nov 22, 2026/)).toBeOnTheScreen()
    expect(screen.getByText('This week · Laukkanen')).toBeOnTheScreen()
  })

  it('reads health history back to the new date', async () => {
    const { stores } = await openSettings(createLogbook(), { samples: createMorningSamples('2025-03-05') })
    expect(stores.health.getState().days).toEqual({})
    await chooseStartDate('2025-03-03')
    await press('Move start date')
    await advanceTime(1000)
    expect(Object.keys(stores.health.getState().days)).toEqual(['2025-03-05'])
  })

  it('leads on to adding past sessions', async () => {
    const app = await openSettings()
    await chooseStartDate('2026-11-04')
    await press('Move start date')
    await press('Add past sessions')
    expect(app.getPathname()).toBe('/session/new')
  })

  it('returns to the session form that it was opened from', async () => {
    await renderApp({ logbook: createLogbook(), url: '/session/new' })
    await pickDateTime('Date', '2026-11-04T18:00')
    await press('Move my start date back')
    await press('3 months earlier')
    await press('Move start date')
    await press('Add past sessions')
    expect(screen.getByLabelText('Date')).toHaveProp('aria-valuenow', Date.parse('2026-11-04T18:00'))
  })
})

describe('about', () => {
  it.each([
    ['The evidence', /observational/i],
    ['Sauna safety', /not medical clearance/],
    ['Privacy', /Your health data stays on your phone/],
    ['Terms of use', /renews automatically/],
  ])('opens %s', async (title, expectedText) => {
    await openSettings()
    await press(title)
    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen()
  })

  it('shows the version of the app configuration', async () => {
    await openSettings()
    expect(screen.getByText('1.2.3')).toBeOnTheScreen()
  })

  it('opens the privacy text before onboarding', async () => {
    await renderApp({ url: '/privacy' })
    expect(screen.getByText(/Your health data stays on your phone/)).toBeOnTheScreen()
  })

  it('leads into the app from a privacy screen that another app opened', async () => {
    const app = await renderApp({ logbook: createLogbook(), url: '/privacy' })
    await press('Close')
    expect(app.getPathname()).toBe('/today')
  })
})
