/** Holds the backup server's bearer token. Its content can outlive an uninstall. */
export interface TokenStorage {
  getToken: () => Promise<string | null>
  saveToken: (token: string) => Promise<void>
  removeToken: () => Promise<void>
}
