import type { SessionForm } from './use-session-form'
import type { Timer } from '@/domain/timer/timer'
import { SESSION_LIMITS } from '@contracts/records'
import { useEffect, useState } from 'react'
import { parseSessionForm } from '@/domain/logbook/session-form'
import { proposeSession } from '@/domain/timer/propose-session'
import { useProfile } from './use-logbook'
import { useSessionForm } from './use-session-form'
import { useTimer } from './use-timer'

/** The session form of a finished timer. Each edit is stored, so leaving the review loses nothing. */
export function useReviewForm(timer: Timer): SessionForm {
  const { unit } = useProfile()
  const editReview = useTimer(state => state.editReview)
  const [initial] = useState(() => ({ ...proposeSession(timer), ...timer.reviewEdits }))
  const form = useSessionForm(timer.id, initial)

  useEffect(() => form.subscribe({
    formState: { values: true },
    callback: ({ values }) => {
      const result = parseSessionForm(values, { initial, unit, nowMs: Date.now(), otherSessions: [] })
      // The note is kept even while another field is invalid.
      editReview('draft' in result ? result.draft : { note: values.note.slice(0, SESSION_LIMITS.noteLength) })
    },
  }), [form, initial, unit, editReview])

  return form
}
