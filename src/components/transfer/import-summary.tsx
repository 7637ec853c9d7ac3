import type { ReactNode } from 'react'
import type { ImportPreview } from '@/domain/transfer/plan-import'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import ListPlus from 'lucide-react-native/icons/list-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import UserRound from 'lucide-react-native/icons/user-round'
import { PROTOCOL_CARDS } from '@/components/protocols/protocol-cards'
import { ListRow, ListSection } from '@/components/ui/list'
import { formatCount } from '@/domain/plural'
import { PROTOCOL_NAMES } from '@/domain/protocols/weekly-goal'
import { useLogbook } from '@/hooks/use-logbook'

export function formatDeletedSessions({ deletedSessionCount }: ImportPreview): string | undefined {
  if (deletedSessionCount === 0)
    return undefined
  return `${formatCount(deletedSessionCount, 'session')} that you deleted after this export will stay deleted.`
}

/** Lists what an import will change. */
export function ImportSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const { addedSessionCount, updatedSessionCount, changedEnrollmentCount, healthDayCount, protocolKey } = preview
  const { icon, tone } = PROTOCOL_CARDS[protocolKey]
  // Only the server remembers a deletion that it has acknowledged, so the preview cannot leave those sessions out.
  const hasBackup = useLogbook(state => state.logbook.account !== null)
  return (
    <ListSection title="What will change" footer={formatDeletedSessions(preview)}>
      {addedSessionCount > 0 && (
        <ListRow
          icon={ListPlus}
          tone="hot"
          title={`${formatCount(addedSessionCount, 'session')} added`}
          subtitle={hasBackup ? 'Your next backup removes any that you deleted after this export' : undefined}
        />
      )}
      {updatedSessionCount > 0 && <ListRow icon={Pencil} tone="hot" title={`${formatCount(updatedSessionCount, 'session')} updated`} subtitle="The file has newer edits" />}
      {healthDayCount > 0 && <ListRow icon={HeartPulse} tone="sleep" title={`${formatCount(healthDayCount, 'day')} of health values`} subtitle="HRV, resting heart rate and sleep" />}
      {changedEnrollmentCount > 0 && (
        <ListRow icon={icon} tone={tone} title="Protocol history" subtitle={`You’ll be on ${PROTOCOL_NAMES[protocolKey]}`} />
      )}
      {preview.changesProfile && (
        <ListRow icon={UserRound} title="Profile and settings" subtitle={preview.replacesSetup ? 'Restored from the file' : 'The file has newer edits'} />
      )}
    </ListSection>
  )
}
