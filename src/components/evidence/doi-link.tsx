import type { ReactNode } from 'react'
import { openURL } from 'expo-linking'
import ExternalLink from 'lucide-react-native/icons/external-link'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'
import { showToast } from '@/lib/toast'
import { spacing } from '@/theme'

const styles = StyleSheet.create({
  // The negative margin keeps the 44-point target from adding space around one line of text.
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.md },
  text: { textDecorationLine: 'underline' },
})

export function DoiLink({ doi, citation }: { doi: string, citation: string }): ReactNode {
  function openPaper(): void {
    openURL(`https://doi.org/${doi}`).catch(() => showToast({ message: 'Couldn’t open a browser for this link.' }))
  }

  return (
    <Touchable role="link" aria-label={`Open the paper: ${citation}`} onPress={openPaper} style={styles.link}>
      <Icon icon={ExternalLink} size={14} color="secondary" />
      <AppText variant="caption" color="secondary" style={styles.text}>{`doi:${doi}`}</AppText>
    </Touchable>
  )
}
