import type { ReactNode } from 'react'
import type { ProtocolChoice } from '@/domain/logbook/edits'
import { WEEKLY_SESSION_TARGET_LIMITS } from '@contracts/records'
import Target from 'lucide-react-native/icons/target'
import { useState } from 'react'
import { Card } from '@/components/ui/card'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { ListRow } from '@/components/ui/list'
import { Stepper } from '@/components/ui/stepper'
import { formatCount } from '@/domain/plural'
import { previewProtocolChange } from '@/domain/protocols/enrollment-previews'
import { useLogbook } from '@/hooks/use-logbook'
import { useToday } from '@/hooks/use-today'
import { trySave } from '@/lib/try-save'
import { WeekPreview } from './week-preview'

/** Edits totonou's sessions per week. */
export function WeeklyTargetRow({ currentTarget }: { currentTarget: number }): ReactNode {
  const logbook = useLogbook(state => state.logbook)
  const today = useToday()
  const startEnrollment = useLogbook(state => state.startEnrollment)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const [target, setTarget] = useState(currentTarget)
  const choice: ProtocolChoice = { protocolKey: 'totonou', weeklySessionTarget: target }

  function openSheet(): void {
    setTarget(currentTarget)
    setIsSheetVisible(true)
  }

  function saveTarget(): void {
    setIsSheetVisible(false)
    if (target !== currentTarget)
      trySave(() => startEnrollment(choice))
  }

  return (
    <>
      <ListRow icon={Target} title="Weekly target" value={formatCount(currentTarget, 'session')} onPress={openSheet} />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Weekly target"
        message="It applies from this week on. Finished weeks keep their result."
        confirmLabel="Save target"
        onConfirm={saveTarget}
        onClose={() => setIsSheetVisible(false)}
      >
        <Card isList>
          <Stepper title="Sessions" range={WEEKLY_SESSION_TARGET_LIMITS} value={target} onChange={setTarget} />
        </Card>
        <WeekPreview label="This week" week={previewProtocolChange(logbook, choice, today)} />
      </ConfirmSheet>
    </>
  )
}
