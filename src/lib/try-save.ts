import { showToast } from './toast'

/** Runs a store action that writes to storage. On failure it tells the user and returns false. */
export function trySave(save: () => void): boolean {
  try {
    save()
    return true
  }
  catch {
    showToast({ message: 'Couldn’t save that. Free up some space on your phone and try again.' })
    return false
  }
}
