import type { ReactNode } from 'react'
import { router } from 'expo-router'
import FileDown from 'lucide-react-native/icons/file-down'
import Trash from 'lucide-react-native/icons/trash'
import { ExportRow } from '@/components/transfer/export-row'
import { ListRow, ListSection } from '@/components/ui/list'

export function DataSection(): ReactNode {
  return (
    <ListSection title="Your data" footer="An export includes your health values and isn’t encrypted. Keep it somewhere you trust.">
      <ExportRow title="Export data" />
      <ListRow icon={FileDown} title="Import data" subtitle="Restore from an export file" onPress={() => router.push('/import')} />
      <ListRow icon={Trash} tone="danger" title="Delete all data" onPress={() => router.push('/settings/delete-data')} />
    </ListSection>
  )
}
