import type { ReactNode } from 'react'
import type { IconComponent } from './icon'
import { useEffect, useEffectEvent, useState } from 'react'
import { IconButton } from './button'

const REPEAT_INTERVAL_MS = 90

/** Steps once per tap, and repeatedly while held. */
export function StepButton({ icon, label, disabled, onStep }: { icon: IconComponent, label: string, disabled: boolean, onStep: () => void }): ReactNode {
  const [isHeld, setIsHeld] = useState(false)
  const handleRepeat = useEffectEvent(() => disabled ? setIsHeld(false) : onStep())

  useEffect(() => {
    if (!isHeld)
      return
    const intervalId = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [isHeld])

  return <IconButton icon={icon} label={label} disabled={disabled} onPress={onStep} onLongPress={() => setIsHeld(true)} onPressOut={() => setIsHeld(false)} />
}
