import type { ReactNode } from 'react'
import type { RowLabelProps } from './list'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { Icon } from './icon'
import { listStyles, RowLabel } from './list'
import { Touchable } from './touchable'

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return <Icon icon={isSelected ? CircleCheck : Circle} size={24} color={isSelected ? 'text' : 'borderStrong'} />
}

export function RadioRow({ isSelected, onPress, ...label }: RowLabelProps & { isSelected: boolean, onPress: () => void }): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={listStyles.row}>
      <RowLabel {...label} />
      <RadioMark isSelected={isSelected} />
    </Touchable>
  )
}
