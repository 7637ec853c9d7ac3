import type { PropsWithChildren, ReactNode } from 'react'
import type { TextVariant } from '@/theme'
import { AppText } from '@/components/ui/app-text'

/** The figure inside a ring. The ring has a fixed size, so the figure barely scales with the text size. */
export function RingLabel({ variant, children }: PropsWithChildren<{ variant: TextVariant }>): ReactNode {
  return <AppText variant={variant} maxFontSizeMultiplier={1.15} isTabular>{children}</AppText>
}
