import type { NativeStackHeaderProps } from 'expo-router'
import type { ReactNode } from 'react'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { MIN_TOUCH_SIZE, spacing } from '@/theme'

const styles = StyleSheet.create({
  header: { height: 64, paddingHorizontal: spacing.lg },
  side: { width: MIN_TOUCH_SIZE },
})

/** Stands in for the native header. The router's own browser header has no insets. */
export function renderBrowserStackHeader({ back, options, navigation }: NativeStackHeaderProps): ReactNode {
  const backButton = back && <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
  return (
    <Row gap="sm" justify="space-between" style={styles.header}>
      <Row style={styles.side}>{options.headerLeft ? options.headerLeft({}) : backButton}</Row>
      {options.title ? <AppText role="heading" variant="bodyStrong" numberOfLines={1}>{options.title}</AppText> : null}
      <Row style={styles.side}>{options.headerRight?.({})}</Row>
    </Row>
  )
}
