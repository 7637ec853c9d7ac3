import { screen } from 'expo-router/testing-library'
import { MS_PER_MINUTE } from '@/domain/dates'
import { createEnrollment, createLogbook, createSession } from '../factories/records'
import { renderApp } from '../helpers/render-app'
import { advanceTime, openTab, pickDateTime, press } from '../helpers/user-actions'

/** Sessions fall on consecutive days from Monday 11 January. */
function renderWeek(enrollmentFields, sessionFields = [], now = '2027-01-14T21:00') {
  const sessions = sessionFields.map((fields, index) => createSession(`2027-01-${11 + index}T18:00`, fields))
  return renderApp({ now, logbook: createLogbook({ enrollments: [createEnrollment({ startDate: '2027-01-11', ...enrollmentFields })], sessions }) })
}

describe('laukkanen', () => {
  it('reads 3 of 4 and off target after three sessions are logged', async () => {
    await renderWeek({})
    await openTab('Log')
    for (const day of [11, 12, 13]) {
      await press('Add past session')
      await pickDateTime('Date', `2027-01-${day}T18:00`)
      await press('Save')
    }
    await openTab('Today')
    expect(screen.getByText('3 of 4 sessions, 60 of 80 minutes')).toBeOnTheScreen()
    expect(screen.getByText('Off target so far')).toBeOnTheScreen()
  })

  it('is on target after four sessions', async () => {
    await renderWeek({}, [{}, {}, {}, {}])
    expect(screen.getByText('On target')).toBeOnTheScreen()
  })

  it('says why a short session does not count', async () => {
    await renderWeek({}, [{}, {}, { hotMinutes: 15 }])
    expect(screen.getByText('2 of 4 sessions, 55 of 80 minutes')).toBeOnTheScreen()
    expect(screen.getByText('1 session had less than 20 hot minutes, so it does not count.')).toBeOnTheScreen()
  })

  it('marks each weekday', async () => {
    await renderWeek({}, [{}, { hotMinutes: 15 }])
    expect(screen.getAllByLabelText(/^\w+day(, today)?: /).slice(0, 4).map(dot => dot.props['aria-label'])).toEqual([
      'Monday: session done',
      'Tuesday: session that does not count',
      'Wednesday: no session',
      'Thursday, today: no session',
    ])
  })
})

describe('søberg', () => {
  it('shows hot minutes, cold minutes and how the latest session ended', async () => {
    await renderWeek({ protocolKey: 'soberg' }, [{ coldMinutes: 4, endsOnCold: true }, { coldMinutes: 2 }])
    expect(screen.getByText('40 of 57 hot, 6 of 11 cold minutes')).toBeOnTheScreen()
    expect(screen.getByText('Your latest session did not end on cold.')).toBeOnTheScreen()
  })
})

describe('totonou', () => {
  it('counts only three-set sessions toward the chosen target', async () => {
    await renderWeek({ protocolKey: 'totonou', weeklySessionTarget: 3 }, [{ sets: 3, hotMinutes: 30 }, { sets: 2 }])
    expect(screen.getByText('1 of 3 sessions, 50 of 90 minutes')).toBeOnTheScreen()
  })
})

describe('ramp', () => {
  it('becomes Laukkanen when week 3 ends', async () => {
    await renderWeek({ protocolKey: 'ramp', startDate: '2026-12-30' }, [{}, {}, {}, {}], '2027-01-17T23:59')
    expect(screen.getByText('Week 3 of 3 · Beginner ramp')).toBeOnTheScreen()
    await advanceTime(MS_PER_MINUTE)
    expect(screen.getByText('This week · Laukkanen')).toBeOnTheScreen()
    expect(screen.getByText('0 of 4 sessions, 0 of 80 minutes')).toBeOnTheScreen()
  })
})
