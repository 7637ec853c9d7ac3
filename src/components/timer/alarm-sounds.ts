import type { AlarmSound } from '@contracts/records'
import type { IconComponent } from '@/components/ui/icon'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Bell from 'lucide-react-native/icons/bell'
import Siren from 'lucide-react-native/icons/siren'

export const ALARM_SOUND_LABELS: Record<AlarmSound, { title: string, subtitle: string, icon: IconComponent }> = {
  bell: { title: 'Bell', subtitle: 'Two ringing strikes', icon: Bell },
  pulse: { title: 'Pulse', subtitle: 'Four sharp beeps', icon: AudioLines },
  rise: { title: 'Rise', subtitle: 'A climbing siren', icon: Siren },
}
