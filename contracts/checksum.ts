import type { RowVersion } from './last-write-wins'

/**
 * Returns `checksum` after `row` replaces `previous`. The checksum of a set of rows is the sum of the
 * live rows' `updatedAt` as a wrapping 32-bit integer, so the order of the writes does not affect it.
 */
export function updateChecksum(checksum: number, row: RowVersion, previous?: RowVersion): number {
  return (checksum + getChecksumTerm(row) - getChecksumTerm(previous)) | 0
}

function getChecksumTerm(row: RowVersion | undefined): number {
  return row && !row.deleted ? Date.parse(row.updatedAt) : 0
}
