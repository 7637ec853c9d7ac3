import type { ComponentProps, ReactNode } from 'react'
import type { TabName } from './tabs'
import Feather from '@expo/vector-icons/Feather'
import { NativeTabs } from 'expo-router/unstable-native-tabs'
import { useTheme } from '@/hooks/use-theme'
import { TABS } from './tabs'

// iOS draws the SF Symbol. Android draws the Feather glyph, whose font the trend arrows already bundle.
const ICONS: Record<TabName, ComponentProps<typeof NativeTabs.Trigger.Icon>> = {
  today: { sf: { default: 'flame', selected: 'flame.fill' }, src: <NativeTabs.Trigger.VectorIcon family={Feather} name="sun" /> },
  log: { sf: 'list.bullet', src: <NativeTabs.Trigger.VectorIcon family={Feather} name="list" /> },
  results: { sf: 'chart.xyaxis.line', src: <NativeTabs.Trigger.VectorIcon family={Feather} name="trending-up" /> },
  settings: { sf: { default: 'gearshape', selected: 'gearshape.fill' }, src: <NativeTabs.Trigger.VectorIcon family={Feather} name="settings" /> },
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
