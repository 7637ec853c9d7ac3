export { AppNavigator as default } from '@/components/shell/app-navigator'

// A deep link opens on top of the tabs, so that there is a way back.
export const unstable_settings = { anchor: '(tabs)' }
