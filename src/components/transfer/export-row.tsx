import type { ReactNode } from 'react'
import Share from 'lucide-react-native/icons/share'
import { ListRow } from '@/components/ui/list'
import { useExportMutation } from '@/hooks/queries/use-export-mutation'

export function ExportRow({ title }: { title: string }): ReactNode {
  const { mutate: exportData, isPending } = useExportMutation()
  return <ListRow icon={Share} title={title} subtitle="Everything in one JSON file" disabled={isPending} onPress={() => exportData()} />
}
