import type { ReactNode } from 'react'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useIsOffline } from '@/hooks/use-is-offline'
import { useTheme } from '@/hooks/use-theme'
import { spacing } from '@/theme'
import { AppText } from './app-text'
import { Icon } from './icon'
import { Row } from './layout'

export function OfflineBanner(): ReactNode {
  const { tints } = useTheme()
  const isOffline = useIsOffline()
  if (!isOffline)
    return null
  return (
    <Row gap="sm" justify="center" style={{ backgroundColor: tints.warning, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }}>
      <Icon icon={WifiOff} size={14} color="warning" />
      <AppText variant="captionStrong" color="warning">You’re offline. Your timer and log still work.</AppText>
    </Row>
  )
}
