import type { PeerPosition, PeerRank } from './peer-position'

/** The last band of a table that has no upper age limit ends here. */
const OPEN_AGE_MAX = 120

/** "women aged 33–37" or "men aged 65 and over" */
export function formatPeerGroup({ sex, norm: { ageMin, ageMax } }: Pick<PeerPosition, 'sex' | 'norm'>): string {
  return `${sex === 'female' ? 'women' : 'men'} aged ${ageMin}${ageMax === OPEN_AGE_MAX ? ' and over' : `–${ageMax}`}`
}

export function formatPeerRank(rank: PeerRank): string {
  if (rank === 'below_25th')
    return 'Below the 25th percentile'
  if (rank === 'above_75th')
    return 'Above the 75th percentile'
  // A rank is 25 to 75, so the irregular 11th to 13th cannot occur.
  return `${rank}${['th', 'st', 'nd', 'rd'][rank % 10] ?? 'th'} percentile`
}
