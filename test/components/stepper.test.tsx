import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { Stepper } from '@/components/ui/stepper'

function HotStepper() {
  const [value, setValue] = useState(1)
  return <Stepper title="Hot" range={{ min: 1, max: 5 }} value={value} onChange={setValue} />
}

function advanceRepeats(repeatCount) {
  for (let index = 0; index < repeatCount; index++)
    act(() => jest.advanceTimersToNextTimer())
}

beforeEach(() => jest.useFakeTimers())

describe('stepper', () => {
  it('disables the button at a limit', () => {
    render(<HotStepper />)
    expect(screen.getByRole('button', { name: 'Decrease hot' })).toBeDisabled()
  })

  it('repeats up to the limit while held', () => {
    render(<HotStepper />)
    fireEvent(screen.getByRole('button', { name: 'Increase hot' }), 'longPress')
    advanceRepeats(10)
    expect(screen.getByText('5')).toBeOnTheScreen()
  })

  it('stops repeating when released', () => {
    render(<HotStepper />)
    fireEvent(screen.getByRole('button', { name: 'Increase hot' }), 'longPress')
    advanceRepeats(2)
    fireEvent(screen.getByRole('button', { name: 'Increase hot' }), 'pressOut')
    advanceRepeats(2)
    expect(screen.getByText('3')).toBeOnTheScreen()
  })
})
