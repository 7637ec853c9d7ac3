import type { MinuteField } from '@contracts/records'
import type { ReactNode } from 'react'
import type { StepperFieldProps } from '@/components/ui/stepper'
import type { SessionForm } from '@/hooks/use-session-form'
import { getMinuteRange, SESSION_LIMITS } from '@contracts/records'
import Armchair from 'lucide-react-native/icons/armchair'
import Flag from 'lucide-react-native/icons/flag'
import Flame from 'lucide-react-native/icons/flame'
import Repeat from 'lucide-react-native/icons/repeat'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Thermometer from 'lucide-react-native/icons/thermometer'
import { Controller, useController, useWatch } from 'react-hook-form'
import { Card } from '@/components/ui/card'
import { SwitchRow } from '@/components/ui/list'
import { Stepper, StepperField } from '@/components/ui/stepper'
import { TextField } from '@/components/ui/text-field'
import { convertFromFahrenheit, DEFAULT_TEMP_F, getTemperatureRange } from '@/domain/temperature'
import { parseTypedNumber } from '@/domain/typed-number'
import { useProfile } from '@/hooks/use-logbook'
import { StartFields } from './start-fields'

type NumberFieldProps = Omit<StepperFieldProps, 'text' | 'onChangeText'> & { form: SessionForm, name: MinuteField | 'temperature' }

function NumberField({ form, name, ...props }: NumberFieldProps): ReactNode {
  const { field: { ref, value, onChange }, fieldState } = useController({ control: form.control, name })
  return <StepperField {...props} ref={ref} text={value} onChangeText={onChange} error={fieldState.error?.message} />
}

/** The fields shared by the timer's review, Add past session and Edit session. */
export function SessionFields({ form }: { form: SessionForm }): ReactNode {
  const { unit } = useProfile()
  const [sets, coldMinutes] = useWatch({ control: form.control, name: ['sets', 'coldMinutes'] })
  const hasCold = (parseTypedNumber(coldMinutes) ?? 0) > 0
  const minuteProps = { form, unit: 'min', subtitle: sets > 1 ? `All ${sets} sets` : undefined }

  return (
    <>
      <StartFields form={form} />
      <Card isList>
        <NumberField {...minuteProps} name="hotMinutes" title="Hot" icon={Flame} tone="hot" range={getMinuteRange('hotMinutes', sets)} />
        <NumberField
          form={form}
          name="temperature"
          title="Temperature"
          icon={Thermometer}
          tone="hot"
          unit={`°${unit}`}
          range={getTemperatureRange(unit)}
          fallbackValue={convertFromFahrenheit(DEFAULT_TEMP_F, unit)}
        />
        <NumberField {...minuteProps} name="coldMinutes" title="Cold" icon={Snowflake} tone="cold" range={getMinuteRange('coldMinutes', sets)} />
        {hasCold && (
          <Controller
            control={form.control}
            name="endsOnCold"
            render={({ field }) => <SwitchRow title="Ended on cold" icon={Flag} tone="cold" value={field.value} onValueChange={field.onChange} />}
          />
        )}
        <NumberField {...minuteProps} name="restMinutes" title="Rest" icon={Armchair} range={getMinuteRange('restMinutes', sets)} />
        <Controller
          control={form.control}
          name="sets"
          render={({ field }) => <Stepper title="Sets" icon={Repeat} range={SESSION_LIMITS.sets} value={field.value} onChange={field.onChange} />}
        />
      </Card>
      <Controller
        control={form.control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField ref={field.ref} label="Note" placeholder="Where was it, and how did it feel?" multiline value={field.value} onChangeText={field.onChange} error={fieldState.error?.message} />
        )}
      />
    </>
  )
}
