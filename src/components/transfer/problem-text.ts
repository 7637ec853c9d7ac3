import type { ExportProblem } from '@/domain/transfer/parse-export'
import { MAX_IMPORT_MEGABYTES } from '@/domain/transfer/export-format'

export interface ProblemText {
  title: string
  message: string
}

export const READ_FAILURE_TEXT: ProblemText = {
  title: 'Couldn’t open this file',
  message: 'If it’s in cloud storage, download it to this phone first. If it was opened in an editor, use the original.',
}

export function getProblemText(problem: ExportProblem): ProblemText {
  switch (problem.cause) {
    case 'too_large':
      return { title: 'This file is too large', message: `Afterheat imports files of up to ${MAX_IMPORT_MEGABYTES} MB. Check that you chose your export.` }
    case 'empty':
      return { title: 'This file is empty', message: 'It may not have finished copying. Download or export it again.' }
    case 'not_an_export':
      return { title: 'This isn’t an Afterheat export', message: 'Look for a file whose name starts with “afterheat” and ends in “.json”.' }
    case 'wrong_encoding':
      return { title: 'This file isn’t saved as UTF-8', message: 'Your notes would come out garbled. Use the original export, or save it again as UTF-8.' }
    case 'truncated':
      return { title: 'This file is cut off or damaged', message: 'It may not have finished copying, or an edit broke it. Download or export it again.' }
    case 'newer_version':
      return { title: 'This file is from a newer Afterheat', message: `It uses export format ${problem.version}. Update the app, then import it again.` }
    case 'duplicate_id':
      return { title: 'This file lists an entry twice', message: `Two entries share the ID ${problem.id}. Remove one, or use the original export.` }
    case 'invalid_value':
      return { title: 'This file has a missing or invalid value', message: `Check ${problem.path}, or use the original export.` }
  }
}
