import type { ReactNode } from 'react'
import type { Policy } from './policy-screen'
import { PolicyScreen } from './policy-screen'

const TERMS_OF_USE: Policy = {
  title: 'Terms of use',
  headline: 'Afterheat is a habit tracker, not a medical device.',
  sections: [
    {
      heading: 'Not medical advice',
      paragraphs: [
        'Afterheat doesn’t diagnose, treat or prevent any condition. Readiness calls, sleep scores and results are estimates from your wearable’s data, and can be wrong. A difference between your weeks doesn’t show that the sauna caused it.',
        'Heat and cold carry risks. You decide whether a session is safe for you. Ask a doctor first if you’re pregnant, or have heart disease or uncontrolled blood pressure.',
      ],
    },
    {
      heading: 'The alarm is a reminder',
      paragraphs: ['Silent mode, notification settings or an empty battery can keep it from ringing. Never rely on it for your safety, and leave your phone outside the cabin.'],
    },
    {
      heading: 'Subscription',
      paragraphs: [
        'The timer, log, readiness call, sleep score, backup and export are free. A monthly or yearly subscription opens Results.',
        'Your App Store or Google Play account is charged the price shown when you confirm. The plan renews automatically until you cancel it in that account, at least 24 hours before the period ends. Refunds follow the store’s rules.',
        'Deleting the app, your data or your Afterheat account doesn’t cancel a subscription.',
      ],
    },
    {
      heading: 'Your data and account',
      paragraphs: [
        'What you log belongs to you, and you can export or delete it at any time. If you sign in, you allow us to store it in order to back it up for you.',
        'Anyone who can read your email can sign in to your account. Use an address that is yours, and don’t try to reach other people’s data or overload the service.',
      ],
    },
    {
      heading: 'No warranty',
      paragraphs: [
        'Afterheat is provided as it is, and the backup can be unavailable at times. Keep an export of anything you can’t afford to lose.',
        'The terms of the store you got the app from also apply. Nothing here limits the rights that consumer law gives you.',
      ],
    },
  ],
}

export function TermsScreen(): ReactNode {
  return <PolicyScreen policy={TERMS_OF_USE} />
}
