import { z } from 'zod'

export const themePreferenceSchema = z.enum(['system', 'light', 'dark'])

/** Settings of this phone that are not backed up. */
export const preferencesSchema = z.object({
  theme: themePreferenceSchema,
  /** How many unreadable documents the user has been told about. */
  acknowledgedUnreadableCount: z.int().min(0),
})

export type ThemePreference = z.infer<typeof themePreferenceSchema>
export type Preferences = z.infer<typeof preferencesSchema>

export const DEFAULT_PREFERENCES: Preferences = { theme: 'system', acknowledgedUnreadableCount: 0 }
