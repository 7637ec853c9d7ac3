import { getLocales } from 'expo-localization'
import { fireEvent, screen } from 'expo-router/testing-library'
import { Platform } from 'react-native'
import { renderApp } from '../helpers/render-app'
import { press, typeText } from '../helpers/user-actions'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: () => [{ uses24hourClock: false }] }))

async function openProfileStep({ temperatureUnit = 'fahrenheit', healthPermission = 'undetermined' } = {}) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en-US', temperatureUnit }])
  const app = await renderApp({ healthPermission })
  await press('Get started')
  return app
}

async function continueToProtocolStep() {
  await press('Continue')
  await press('Continue')
  await press('I understand')
}

async function pickSex(value) {
  if (Platform.OS === 'ios')
    await press(/^Sex/)
  fireEvent(screen.getByLabelText('Sex'), 'valueChange', value)
}

function getLogbook(app) {
  return app.stores.logbook.getState().logbook
}

describe('onboarding', () => {
  it.each([
    ['Laukkanen', 'laukkanen'],
    ['Søberg contrast', 'soberg'],
    ['Japanese totonou', 'totonou'],
    ['Beginner ramp', 'ramp'],
  ])('enrolls in %s from today and opens Today', async (name, protocolKey) => {
    const app = await openProfileStep()
    await continueToProtocolStep()
    await press(new RegExp(`^${name}`), 'radio')
    await press(`Start ${name}`)
    expect(getLogbook(app).enrollments).toMatchObject([{ protocolKey, startDate: '2027-01-14' }])
    expect(screen).toHavePathname('/today')
  })

  it('saves the birth year and sex', async () => {
    const app = await openProfileStep()
    await typeText('Birth year', ' 1991 ')
    await pickSex('male')
    await press('Continue')
    expect(getLogbook(app).profile).toMatchObject({ birthYear: 1991, sex: 'male' })
  })

  it('lets the birth year and sex be skipped', async () => {
    const app = await openProfileStep()
    await press('Continue')
    expect(getLogbook(app).profile).toMatchObject({ birthYear: null, sex: null })
  })

  it('rejects a two-digit birth year', async () => {
    await openProfileStep()
    await typeText('Birth year', '91')
    await press('Continue')
    expect(screen.getByText('Enter a year from 1907 to 2014, or leave it empty.')).toBeOnTheScreen()
  })

  it.each([['fahrenheit', 'F'], ['celsius', 'C']])('defaults a %s locale to °%s', async (temperatureUnit, unit) => {
    const app = await openProfileStep({ temperatureUnit })
    await press('Continue')
    expect(getLogbook(app).profile.unit).toBe(unit)
  })

  it('requests health permission', async () => {
    const app = await openProfileStep()
    await continueToProtocolStep()
    expect(app.services.healthSource.permission).toBe('granted')
  })

  it('continues when health permission is denied', async () => {
    await openProfileStep({ healthPermission: 'denied' })
    await continueToProtocolStep()
    expect(screen.getByText('Pick your protocol')).toBeOnTheScreen()
  })
})
