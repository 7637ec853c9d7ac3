import type { UseFormReturn } from 'react-hook-form'
import type { SessionFormValues } from '@/domain/logbook/session-form'
import type { SessionDraft } from '@/domain/logbook/sessions'
import { useForm } from 'react-hook-form'
import { parseSessionForm, toSessionFormValues } from '@/domain/logbook/session-form'
import { toResolverFailure } from '@/lib/form-errors'
import { useStores } from './use-app-context'
import { useProfile } from './use-logbook'

export type SessionForm = UseFormReturn<SessionFormValues, unknown, SessionDraft>

/** The form of session `sessionId`, saved or not. `handleSubmit` passes on a valid `SessionDraft`. */
export function useSessionForm(sessionId: string, initial: SessionDraft): SessionForm {
  const logbookStore = useStores().logbook
  const { unit } = useProfile()
  return useForm<SessionFormValues, unknown, SessionDraft>({
    defaultValues: toSessionFormValues(initial, unit),
    resolver: (values) => {
      const otherSessions = logbookStore.getState().logbook.sessions.filter(session => session.id !== sessionId)
      const result = parseSessionForm(values, { initial, unit, nowMs: Date.now(), otherSessions })
      return 'draft' in result ? { values: result.draft, errors: {} } : toResolverFailure<SessionFormValues>(result.errors)
    },
  })
}
