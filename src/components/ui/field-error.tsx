import type { ReactNode } from 'react'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { spacing } from '@/theme'
import { AppText } from './app-text'
import { Icon } from './icon'
import { Row } from './layout'

/** With `isInList` it takes the padding of a list row. */
export function FieldError({ message, isInList = false }: { message?: string, isInList?: boolean }): ReactNode {
  useEffect(() => {
    if (message)
      AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  if (!message)
    return null
  return (
    <Row gap="sm" style={isInList && { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
      <Icon icon={CircleAlert} size={16} color="danger" />
      <AppText role="alert" variant="small" color="danger">{message}</AppText>
    </Row>
  )
}
