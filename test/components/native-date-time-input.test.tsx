import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { NativeDateTimeInput } from '@/components/ui/native-date-time-input'

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: jest.fn(() => null), DateTimePickerAndroid: { open: jest.fn() } }))

const VALUE = new Date('2027-01-11T18:00')

/** Returns the props that the platform's picker receives. */
function openPicker(props) {
  render(<NativeDateTimeInput mode="date" label="Date" value={VALUE} onChange={jest.fn()} {...props} />)
  if (Platform.OS === 'ios')
    return jest.mocked(DateTimePicker).mock.lastCall[0]
  fireEvent.press(screen.getByRole('button', { name: 'Date: Jan 11, 2027' }))
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
}

describe('nativeDateTimeInput', () => {
  it('passes the value and limit to the picker', () => {
    expect(openPicker({ maximumDate: VALUE })).toMatchObject({ mode: 'date', value: VALUE, maximumDate: VALUE })
  })

  it('reports the picked value', () => {
    const onChange = jest.fn()
    const picked = new Date('2027-01-09T18:00')
    openPicker({ onChange }).onValueChange({ nativeEvent: { timestamp: picked.getTime() } }, picked)
    expect(onChange).toHaveBeenCalledWith(picked)
  })
})
