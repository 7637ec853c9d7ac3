import type { PeerMeasure } from './peer-norms'

/** The provenance of one table of `PEER_NORMS`, in the words that users read. */
export interface PeerSource {
  title: string
  citation: string
  doi: string | null
  derivation: string
  limits: string
}

export const PEER_SOURCES: Record<PeerMeasure, PeerSource> = {
  rmssd: {
    title: 'HRV measured as RMSSD',
    citation: 'Natarajan 2020, Lancet Digital Health',
    doi: '10.1016/S2589-7500(20)30246-6',
    derivation: 'Quartiles of 8 million Fitbit users, taken from a secondary copy. Each age band uses the nearest published age.',
    limits: 'It covers ages 18 to 62, and its values are from the morning. One figure, the lower quartile of men aged 23 to 27, is unconfirmed.',
  },
  sdnn: {
    title: 'HRV measured as SDNN',
    citation: 'Voss 2015, PLOS ONE',
    doi: '10.1371/journal.pone.0118308',
    derivation: 'The mean and deviation of 1,906 adults, taken from a secondary copy. We fitted a log-normal curve to get the quartiles.',
    limits: 'It covers ages 25 to 74 and used five-minute ECG recordings. Overnight watch values tend to rank high against it.',
  },
  rhr: {
    title: 'Resting heart rate',
    citation: 'Fitbit 2018, with Quer 2020, PLOS ONE',
    doi: '10.1371/journal.pone.0227709',
    derivation: 'Fitbit’s 2018 averages by age and sex, with the 7.7 bpm deviation from Quer 2020. Both are taken from secondary copies.',
    limits: 'It covers ages 20 to 89. This is our own combination of two sources, not a published table.',
  },
  sleep: {
    title: 'Time asleep',
    citation: 'NHANES 2011–2014, wrist accelerometry',
    doi: null,
    derivation: 'Quartiles computed from the public data of 1,720 US adults with four or more nights, as scored in jdegenfellner/SRI_BMI_NHANES_2026_reanalysis_public.',
    limits: 'It covers ages 20 and over. Its method counts 20 to 30 minutes less sleep than consumer wearables do, so your position tends to read high.',
  },
}
