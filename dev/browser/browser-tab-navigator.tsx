import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import type { TabName } from '@/components/shell/tabs'
import type { IconComponent } from '@/components/ui/icon'
import { Tabs } from 'expo-router/js-tabs'
import ChartLine from 'lucide-react-native/icons/chart-line'
import Flame from 'lucide-react-native/icons/flame'
import List from 'lucide-react-native/icons/list'
import Settings from 'lucide-react-native/icons/settings'
import { StyleSheet, View } from 'react-native'
import { TABS } from '@/components/shell/tabs'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'
import { useTheme } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme'

const ICONS: Record<TabName, IconComponent> = { today: Flame, log: List, results: ChartLine, settings: Settings }

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginHorizontal: 20, marginTop: spacing.sm, marginBottom: spacing.lg, padding: spacing.xs, borderWidth: 1, borderRadius: radius.pill },
  tab: { flex: 1, height: 52, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.pill },
  label: { fontSize: 11 },
})

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View role="tablist" style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}>
      {TABS.map(({ name, label }) => {
        const isSelected = state.routes[state.index]?.name === name
        const color = isSelected ? 'text' : 'secondary'
        return (
          <Touchable key={name} role="tab" aria-selected={isSelected} onPress={() => navigation.navigate(name)} style={[styles.tab, isSelected && { backgroundColor: colors.control }]}>
            <Icon icon={ICONS[name]} size={22} color={color} />
            <AppText variant="captionStrong" color={color} style={styles.label}>{label}</AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

/** Stands in for the native tab bar, which is unstyled in a browser. */
export function BrowserTabNavigator(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TABS.map(({ name }) => <Tabs.Screen key={name} name={name} />)}
    </Tabs>
  )
}
