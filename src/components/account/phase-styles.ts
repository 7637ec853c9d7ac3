import type { IconComponent } from '@/components/ui/icon'
import type { BackupPhase } from '@/lib/backup-status'
import type { Tone } from '@/theme'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'

export const PHASE_STYLES: Record<BackupPhase, { icon: IconComponent, tone: Tone }> = {
  expired: { icon: CloudAlert, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'warning' },
  syncing: { icon: CloudUpload, tone: 'secondary' },
  failed: { icon: CloudAlert, tone: 'warning' },
  waiting: { icon: CloudUpload, tone: 'secondary' },
  current: { icon: CloudCheck, tone: 'success' },
}
