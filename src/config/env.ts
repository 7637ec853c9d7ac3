import { z } from 'zod'

const httpsUrlSchema = z.url({ protocol: /^https$/ })

/** Returns the backup server's address, or null in a build without one. Throws unless it is https. */
export function getApiUrl(): string | null {
  const url = process.env.EXPO_PUBLIC_API_URL?.trim()
  if (!url)
    return null
  if (!httpsUrlSchema.safeParse(url).success)
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${url}"`)
  return url
}
