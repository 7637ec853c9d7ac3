export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen'
export { RootNavigator as default } from '@/components/shell/root-navigator'
