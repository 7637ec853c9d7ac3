import type { ComponentProps, ReactNode } from 'react'
import type { TabName } from './tabs'
import { NativeTabs } from 'expo-router/unstable-native-tabs'
import { useTheme } from '@/hooks/use-theme'
import { TABS } from './tabs'

const ICONS: Record<TabName, ComponentProps<typeof NativeTabs.Trigger.Icon>> = {
  today: { sf: { default: 'flame', selected: 'flame.fill' }, md: 'local_fire_department' },
  log: { sf: 'list.bullet', md: 'list' },
  results: { sf: 'chart.xyaxis.line', md: 'show_chart' },
  settings: { sf: { default: 'gearshape', selected: 'gearshape.fill' }, md: 'settings' },
}

export function NativeTabNavigator(): ReactNode {
  const { colors, tints } = useTheme()
  return (
    <NativeTabs
      backgroundColor={colors.card}
      indicatorColor={tints.secondary}
      iconColor={{ default: colors.secondary, selected: colors.text }}
      labelStyle={{ default: { color: colors.secondary }, selected: { color: colors.text } }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ name, label }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon {...ICONS[name]} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  )
}
