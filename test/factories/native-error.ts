/** Returns the error with which an Expo module rejects. */
export function createNativeError(code: string) {
  return Object.assign(new Error('Call to the native module has been rejected'), { code })
}
