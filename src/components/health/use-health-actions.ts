import type { HealthActionKey } from './health-notices'
import type { BannerAction } from '@/components/ui/banner'
import { openSettings } from 'expo-linking'
import { useServices, useStores } from '@/hooks/use-app-context'
import { showToast } from '@/lib/toast'

function createLinkAction(label: string, openLink: () => Promise<void> | undefined, failureMessage: string): BannerAction {
  return { label, onPress: () => void openLink()?.catch(() => showToast({ message: failureMessage })) }
}

export function useHealthActions(): Record<HealthActionKey, BannerAction> {
  const { healthSource } = useServices()
  const healthStore = useStores().health
  const openStoreListing = (): Promise<void> | undefined => healthSource.openStoreListing?.()
  const storeFailureMessage = `Couldn’t open Google Play. Search it for ${healthSource.name}.`
  return {
    allow: { label: 'Allow access', onPress: () => void healthStore.getState().requestPermission() },
    open_settings: createLinkAction('Open settings', async () => (healthSource.openSettings ?? openSettings)(), 'Couldn’t open settings. Open them from your home screen.'),
    install: createLinkAction('Install', openStoreListing, storeFailureMessage),
    update: createLinkAction('Update', openStoreListing, storeFailureMessage),
    retry: { label: 'Try again', onPress: () => void healthStore.getState().refresh() },
    check_again: { label: 'Check again', onPress: () => void healthStore.getState().rereadHistory() },
  }
}
