export interface RowVersion {
  updatedAt: string
  deleted: boolean
}

/**
 * Returns a positive number when `left` wins, a negative number when `right` wins, and 0 on a tie.
 * The later `updatedAt` wins; at equal times a delete wins. On a tie the server's row is kept.
 */
export function compareRowVersions(left: RowVersion, right: RowVersion): number {
  if (left.updatedAt !== right.updatedAt)
    return left.updatedAt > right.updatedAt ? 1 : -1
  return Number(left.deleted) - Number(right.deleted)
}
