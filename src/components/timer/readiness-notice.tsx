import type { ReactNode } from 'react'
import Feather from 'lucide-react-native/icons/feather'
import Moon from 'lucide-react-native/icons/moon'
import { Banner } from '@/components/ui/banner'
import { getShorterHotMinutes } from '@/domain/timer/timer-plan'
import { useReadiness } from '@/hooks/use-readiness'

interface ReadinessNoticeProps {
  protocolHotMinutes: number
  hotMinutes: number
  onChangeHotMinutes: (hotMinutes: number) => void
}

const NOTICES = {
  go_gentle: { icon: Feather, tone: 'cold', title: 'Today’s call is Go gentle', message: 'Less time in the heat suits today.' },
  skip: { icon: Moon, tone: 'sleep', title: 'Today’s call is Skip', message: 'If you still go in, keep it short.' },
} as const

export function ReadinessNotice({ protocolHotMinutes, hotMinutes, onChangeHotMinutes }: ReadinessNoticeProps): ReactNode {
  const { call } = useReadiness()
  if (call === null || call === 'go_hot')
    return null

  const shorterMinutes = getShorterHotMinutes(protocolHotMinutes, call)
  const shortenAction = { label: `Shorten to ${shorterMinutes} min`, onPress: () => onChangeHotMinutes(shorterMinutes) }
  return <Banner {...NOTICES[call]} actions={hotMinutes > shorterMinutes ? [shortenAction] : []} />
}
