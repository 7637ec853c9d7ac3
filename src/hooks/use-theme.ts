import type { Theme } from '@/theme'
import { use } from 'react'
import { ThemeContext } from '@/providers/theme-provider'

export function useTheme(): Theme {
  return use(ThemeContext)
}
