import type { PropsWithChildren, ReactNode } from 'react'
import type { FlatListProps } from 'react-native'
import { FlatList, RefreshControl, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '@/hooks/use-theme'
import { spacing } from '@/theme'
import { AppText } from './app-text'
import { Column, Row } from './layout'
import { OfflineBanner } from './offline-banner'
import { screenStyles } from './screen'
import { ToastHost } from './toast-host'

interface TabTitleProps {
  title: string
  /** A line above the title, such as the date. */
  eyebrow?: string
  action?: ReactNode
}

interface TabScreenProps extends TabTitleProps {
  refresh?: { isRefreshing: boolean, onRefresh: () => void }
}

type TabListScreenProps<Item> = TabTitleProps
  & Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'keyExtractor' | 'initialNumToRender' | 'ListEmptyComponent' | 'ListFooterComponent'>

function TabTitle({ title, eyebrow, action }: TabTitleProps): ReactNode {
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Column style={{ flexShrink: 1 }}>
        {eyebrow !== undefined && <AppText variant="small" color="secondary">{eyebrow}</AppText>}
        <AppText role="heading" variant="display">{title}</AppText>
      </Column>
      {action}
    </Row>
  )
}

function TabFrame({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <View style={[screenStyles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <OfflineBanner />
      {children}
      <ToastHost bottomInset={insets.bottom} />
    </View>
  )
}

// A list cannot use `gap`: when the edge of its render window falls between two cells, it mounts every row.
// A separator is measured as part of its cell.
const styles = StyleSheet.create({
  listContent: { gap: 0 },
  separator: { height: spacing.lg },
  listHeader: { paddingBottom: spacing.lg },
  listFooter: { paddingTop: spacing.lg },
})

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />
}

// On iOS the tab bar floats over the content, and the automatic inset keeps the last row clear of it.
const scrollProps = { tabIndex: 0, contentInsetAdjustmentBehavior: 'automatic', contentContainerStyle: screenStyles.content } as const

/** The container of a tab: a large title above scrolling content. */
export function TabScreen({ refresh, children, ...title }: PropsWithChildren<TabScreenProps>): ReactNode {
  const { colors } = useTheme()
  return (
    <TabFrame>
      <ScrollView {...scrollProps} refreshControl={refresh && <RefreshControl refreshing={refresh.isRefreshing} onRefresh={refresh.onRefresh} tintColor={colors.secondary} />}>
        <TabTitle {...title} />
        {children}
      </ScrollView>
    </TabFrame>
  )
}

/** A tab whose content is a virtualized list. The children go between the title and the first item. */
export function TabListScreen<Item>({ title, eyebrow, action, children, ...listProps }: PropsWithChildren<TabListScreenProps<Item>>): ReactNode {
  return (
    <TabFrame>
      <FlatList
        {...scrollProps}
        contentContainerStyle={[screenStyles.content, styles.listContent]}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponentStyle={listProps.data?.length ? styles.listFooter : undefined}
        windowSize={7}
        maxToRenderPerBatch={4}
        ListHeaderComponent={(
          <Column gap="lg">
            <TabTitle title={title} eyebrow={eyebrow} action={action} />
            {children}
          </Column>
        )}
        {...listProps}
      />
    </TabFrame>
  )
}
