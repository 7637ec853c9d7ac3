/** Returns the backup server's address, or null in a build without one. app.config.ts refuses any scheme but https. */
export function getApiUrl(): string | null {
  return process.env.EXPO_PUBLIC_API_URL?.trim() || null
}
