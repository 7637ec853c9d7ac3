import type { ReactNode } from 'react'
import type { Policy } from './policy-screen'
import { PolicyScreen } from './policy-screen'

const PRIVACY_POLICY: Policy = {
  title: 'Privacy',
  headline: 'Your health data stays on your phone.',
  sections: [
    {
      heading: 'Health data',
      paragraphs: [
        'With your permission, Afterheat reads heart rate variability, resting heart rate and sleep from Apple Health or Health Connect. It never writes to them.',
        'It keeps daily values on this phone to work out your readiness, sleep score and results. They are never sent to our server, sold or used for advertising, and they are left out of your phone’s cloud backup. They leave the phone only in a file that you export.',
        'You can withdraw access at any time in Apple Health or Health Connect.',
      ],
    },
    {
      heading: 'What you enter',
      paragraphs: [
        'Your sessions and notes, protocols, settings, and your birth year and sex if you give them, are stored on this phone. Your phone’s own backup can include them.',
        'Birth year and sex choose which published figures you are compared with. That comparison happens on your phone.',
      ],
    },
    {
      heading: 'If you sign in',
      paragraphs: [
        'An account is optional. With one, our server stores your email address and a backup of your profile, protocols and sessions, notes included, until you delete the account. The connection is encrypted.',
        'Your address is used only to send sign-in codes, so it also passes through a mail provider. To limit abuse, the server keeps a hash of your email address and of your network address for about a day after a sign-in attempt.',
        'When you delete a session, the server erases its content and keeps only an ID and a time, so that your other phones delete it too.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: ['The App Store or Google Play handles payment. Afterheat learns only which plan you have and whether it is active, and keeps that on this phone.'],
    },
    {
      heading: 'No tracking',
      paragraphs: ['Afterheat has no ads, analytics or crash reporting. Alarms are scheduled on your phone, without a push service.'],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'In Settings you can correct your profile, export everything as a file, and delete all data from this phone, with or without your backup and account.',
        'An export includes your health values and isn’t encrypted. Once you share it, the app or person that receives it can read it.',
        'For questions or requests, use the developer contact on Afterheat’s App Store or Google Play page.',
      ],
    },
  ],
}

export function PrivacyScreen(): ReactNode {
  return <PolicyScreen policy={PRIVACY_POLICY} />
}
