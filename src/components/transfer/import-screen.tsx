import type { ReactNode } from 'react'
import type { ProblemText } from './problem-text'
import type { ImportSelection, ReadableImport } from '@/hooks/use-import-file'
import { router } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Eye from 'lucide-react-native/icons/eye'
import FileCheck from 'lucide-react-native/icons/file-check'
import FileDown from 'lucide-react-native/icons/file-down'
import FileX from 'lucide-react-native/icons/file-x'
import Layers from 'lucide-react-native/icons/layers'
import { useRef } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FactList } from '@/components/ui/fact-list'
import { ListRow } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { toDateKey } from '@/domain/dates'
import { useImportFile } from '@/hooks/use-import-file'
import { useIsOnboarded } from '@/hooks/use-logbook'
import { formatFullDate } from '@/lib/format'
import { navigateBack } from '@/lib/navigate-back'
import { showToast } from '@/lib/toast'
import { trySave } from '@/lib/try-save'
import { formatDeletedSessions, ImportSummary } from './import-summary'
import { getProblemText, READ_FAILURE_TEXT } from './problem-text'

const FACTS = [
  { icon: Eye, tone: 'cold', title: 'You see it first', text: 'Nothing changes until you confirm.' },
  { icon: Layers, tone: 'success', title: 'Your sessions stay', text: 'The file is merged in, and nothing is added twice.' },
] as const

function ImportIntro(): ReactNode {
  return (
    <>
      <StateView icon={FileDown} tone="hot" title="Restore from an export" message="Choose a file that you exported from Afterheat, on this phone or another." />
      <Card><FactList facts={FACTS} /></Card>
    </>
  )
}

function ImportProblem({ title, message }: ProblemText): ReactNode {
  return (
    <StateView icon={FileX} tone="warning" title={title} message={message}>
      <AppText role="alert" variant="smallStrong" align="center">Nothing was imported.</AppText>
    </StateView>
  )
}

function ImportPreviewView({ file }: { file: ReadableImport }): ReactNode {
  if (!file.preview.hasChanges)
    return <StateView icon={CircleCheck} tone="success" title="Nothing new to import" message={formatDeletedSessions(file.preview) ?? 'This phone already has everything in this file.'} />
  return (
    <>
      <Card isList>
        <ListRow icon={FileCheck} tone="success" title={file.name} subtitle={`Exported ${formatFullDate(toDateKey(Date.parse(file.content.exportedAt)))}`} />
      </Card>
      <ImportSummary preview={file.preview} />
    </>
  )
}

function SelectionView({ selection }: { selection: ImportSelection }): ReactNode {
  switch (selection.status) {
    case 'read_failed':
      return <ImportProblem {...READ_FAILURE_TEXT} />
    case 'refused':
      return <ImportProblem {...getProblemText(selection.problem)} />
    case 'readable':
      return <ImportPreviewView file={selection} />
  }
}

export function ImportScreen(): ReactNode {
  const { selection, isReading, chooseFile, importFile } = useImportFile()
  const wasOnboarded = useIsOnboarded()
  const hasImportedRef = useRef(false)
  const importableFile = selection?.status === 'readable' && selection.preview.hasChanges ? selection : null

  function importAndExit(file: ReadableImport): void {
    if (hasImportedRef.current || !trySave(() => importFile(file)))
      return
    hasImportedRef.current = true
    showToast({ message: 'Your data is imported.' })
    // Importing completes onboarding, which removes the screens below this one.
    if (wasOnboarded)
      navigateBack()
    else
      router.replace('/')
  }

  return (
    <Screen
      title="Import data"
      footer={(
        <>
          {importableFile && <Button title="Import" disabled={isReading} onPress={() => importAndExit(importableFile)} />}
          <Button title={selection ? 'Choose another file' : 'Choose file'} variant={importableFile ? 'secondary' : 'primary'} isLoading={isReading} onPress={chooseFile} />
        </>
      )}
    >
      {selection ? <SelectionView selection={selection} /> : <ImportIntro />}
    </Screen>
  )
}
