import NetInfo from '@react-native-community/netinfo'
import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'
import { NativeTabNavigator } from '@/components/shell/native-tab-navigator'
import { createLogbook } from '../factories/records'
import { createMemoryStorage } from '../fakes/memory-storage'
import { renderApp } from '../helpers/render-app'
import { advanceTime, press } from '../helpers/user-actions'

const CORRUPT_TEXT = '{"version":1,"data":{"sessions":['
const UNREADABLE_TITLE = 'Some saved data couldn’t be read'

function renderWithCorruptLogbook() {
  return renderApp({ services: { storage: createMemoryStorage({ logbook: CORRUPT_TEXT }) } })
}

describe('unreadable data', () => {
  it('is reported at start', async () => {
    await renderWithCorruptLogbook()
    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen()
  })

  it('can be shared as a file', async () => {
    const { services } = await renderWithCorruptLogbook()
    const shareTextFile = jest.spyOn(services.fileExchange, 'shareTextFile')
    await press('Save a copy')
    expect(JSON.parse(shareTextFile.mock.calls[0][0].text)).toMatchObject([{ text: CORRUPT_TEXT }])
  })

  it('is not reported again once acknowledged', async () => {
    const { services, unmount } = await renderWithCorruptLogbook()
    await press('Continue')
    unmount()
    await renderApp({ services })
    expect(screen.queryByText(UNREADABLE_TITLE)).toBeNull()
  })
})

describe('navigation', () => {
  it('opens onboarding for a deep link before there is a profile', async () => {
    await renderApp({ url: '/log' })
    expect(screen.getByText('Get started')).toBeOnTheScreen()
  })

  it('leads from an unknown link back to Today', async () => {
    await renderApp({ url: '/unknown', logbook: createLogbook() })
    await press('Back to Afterheat')
    expect(screen).toHavePathname('/today')
  })

  it('keeps a deep-linked session form above the tabs', async () => {
    await renderApp({ url: '/session/new', logbook: createLogbook() })
    await press('Save')
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen()
  })

  it('renders a route in the native tabs', async () => {
    await renderApp({ url: '/log', logbook: createLogbook(), services: { TabNavigator: NativeTabNavigator } })
    expect(screen.getByText('No sessions yet. Start one from Today.')).toBeOnTheScreen()
  })

  it('leads from a render error back to the app', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
    function ThrowingInput() {
      throw new Error('Render failed')
    }
    await renderApp({ url: '/log', logbook: createLogbook(), services: { DateTimeInput: ThrowingInput } })
    await press('Add past session')
    await press('Back to Afterheat')
    consoleError.mockRestore()
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen()
  })
})

describe('sheet', () => {
  it('closes when another screen opens', async () => {
    await renderApp({ logbook: createLogbook() })
    await press('How sleep is scored')
    act(() => router.navigate('/timer'))
    await advanceTime(0)
    act(() => router.back())
    expect(screen.queryByText(/^Five parts/)).toBeNull()
  })
})

describe('offline banner', () => {
  it('shows without a connection', async () => {
    jest.mocked(NetInfo.useNetInfo).mockReturnValue({ isConnected: false })
    await renderApp({ url: '/log', logbook: createLogbook() })
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen()
  })
})
