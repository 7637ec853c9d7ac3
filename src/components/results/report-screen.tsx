import type { ReactNode } from 'react'
import { router, useLocalSearchParams } from 'expo-router'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { findWeekReport, getReportSoFar } from '@/domain/comparison/report'
import { useReportInput } from '@/hooks/use-report'
import { formatWeekRange } from '@/lib/format'
import { ReportContent } from './report-content'
import { SO_FAR_PARAMETER } from './report-link'

function MissingReport(): ReactNode {
  return (
    <Screen title="Report">
      <StateView icon={CalendarX} title="No report for that week" message="There is a report for each finished week since your start date. This link doesn’t point to one of them.">
        <Button title="See all results" onPress={() => router.dismissTo('/results')} />
      </StateView>
    </Screen>
  )
}

export function ReportScreen(): ReactNode {
  const { weekStart } = useLocalSearchParams<{ weekStart: string }>()
  const input = useReportInput()
  if (!input)
    return <Screen title="Report" />

  const isSoFar = weekStart === SO_FAR_PARAMETER
  const report = isSoFar ? getReportSoFar(input) : findWeekReport(input, weekStart)
  if (!report)
    return <MissingReport />
  return (
    <Screen title={isSoFar ? 'So far' : formatWeekRange(report.weekStart, input.today)}>
      <ReportContent report={report} />
    </Screen>
  )
}
