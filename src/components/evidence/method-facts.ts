import type { Fact } from '@/components/ui/fact-list'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Dices from 'lucide-react-native/icons/dices'
import Ruler from 'lucide-react-native/icons/ruler'
import Scale from 'lucide-react-native/icons/scale'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Watch from 'lucide-react-native/icons/watch'
import { MIN_DAY_COUNT } from '@/domain/comparison/confidence'
import { RECENT_DAY_COUNT } from '@/domain/comparison/series-columns'

export const METHOD_FACTS: Fact[] = [
  {
    icon: Scale,
    tone: 'hot',
    title: 'You are your own control',
    text: 'Weeks that met your protocol are compared with weeks that had a session but fell short. Each counts from the day after its first session through Sunday.',
  },
  {
    icon: Watch,
    tone: 'hot',
    title: 'One device at a time',
    text: `Devices disagree, so HRV and resting heart rate each come from the one with the most readings in the last ${RECENT_DAY_COUNT} days. Readings taken during a session are left out.`,
  },
  {
    icon: Ruler,
    tone: 'hot',
    title: 'Every figure gets a label',
    text: `“Needs more data” means fewer than ${MIN_DAY_COUNT} days on a side. “Signal probable” means a gap of more than 1.96 standard errors. Anything smaller is “Below threshold”.`,
  },
  {
    icon: CalendarCheck,
    tone: 'hot',
    title: 'Then a check week by week',
    text: 'Days in a row tend to be alike, which makes that label too easy to earn. A probable signal is tested again on weekly averages, and needs target and off weeks mixed over time.',
  },
  {
    icon: Dices,
    tone: 'hot',
    title: 'The headline is stricter still',
    text: 'Three measures are three chances at a fluke, and the headline allows for that. On simulated data with no effect, about 1 report in 20 or fewer claims one. Trust a finding more once it has lasted.',
  },
  {
    icon: TriangleAlert,
    tone: 'warning',
    title: 'It can’t show a cause',
    text: 'Illness, travel or stress can cost you both your sessions and your sleep. Good weeks may lead to sauna as much as sauna leads to good weeks.',
  },
]
