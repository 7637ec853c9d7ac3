export type StudyKey = 'laukkanen2015' | 'soberg2021' | 'chang2023' | 'debray2023' | 'lee2022' | 'lee2025'

/** Facts from abstracts and secondary copies, not from full texts, in the words that users read. */
export interface Study {
  citation: string
  doi: string
  design: 'Observational' | 'Cross-sectional' | 'Small study' | 'Randomized'
  participants: string
  finding: string
}

export const STUDIES: Record<StudyKey, Study> = {
  laukkanen2015: {
    citation: 'Laukkanen 2015',
    doi: '10.1001/jamainternmed.2014.8187',
    design: 'Observational',
    participants: '2,315 Finnish men, followed for 20.7 years',
    finding: 'Four to seven sessions a week went with fewer cardiac deaths. That group was 201 men, and a study like this can’t show a cause.',
  },
  soberg2021: {
    citation: 'Søberg 2021',
    doi: '10.1016/j.xcrm.2021.100408',
    design: 'Cross-sectional',
    participants: '8 young male winter swimmers and 8 controls',
    finding: '57 hot and 11 cold minutes a week were the swimmers’ own habits. The study didn’t test them as a dose.',
  },
  chang2023: {
    citation: 'Chang 2023',
    doi: '10.1371/journal.pone.0294137',
    design: 'Small study',
    participants: 'About 20 adults',
    finding: 'Three sets of hot, cold and rest changed brain activity and mood. The abstract reports nothing on HRV.',
  },
  debray2023: {
    citation: 'Debray 2023',
    doi: '10.1152/japplphysiol.00322.2023',
    design: 'Randomized',
    participants: '41 people with coronary disease',
    finding: 'Eight weeks at the Laukkanen dose brought no gain in blood vessel function or blood pressure.',
  },
  lee2022: {
    citation: 'Lee 2022',
    doi: '10.1152/ajpregu.00076.2022',
    design: 'Randomized',
    participants: '47 adults',
    finding: 'Sauna after exercise lowered systolic blood pressure by 8 mmHg.',
  },
  lee2025: {
    citation: 'Lee 2025',
    doi: '10.14814/phy2.70449',
    design: 'Randomized',
    participants: '38 adults',
    finding: 'Sauna after exercise added nothing to HRV.',
  },
}

export const EVIDENCE_NOTE = 'The studies behind these protocols are observational, and later trials are more guarded. This report shows patterns in your own data. It can’t show a cause, and it isn’t medical advice.'
