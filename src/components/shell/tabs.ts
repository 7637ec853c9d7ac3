export const TABS = [
  { name: 'today', label: 'Today' },
  { name: 'log', label: 'Log' },
  { name: 'results', label: 'Results' },
  { name: 'settings', label: 'Settings' },
] as const

export type TabName = typeof TABS[number]['name']
