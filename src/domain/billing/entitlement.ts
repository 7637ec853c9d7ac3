import { z } from 'zod'

export const entitlementSchema = z.discriminatedUnion('active', [
  z.object({ active: z.literal(true), productId: z.string(), expiresAt: z.iso.datetime() }),
  z.object({ active: z.literal(false) }),
])

export type Entitlement = z.infer<typeof entitlementSchema>

export const NO_ENTITLEMENT: Entitlement = { active: false }

/** Returns `entitlement` before its `expiresAt`, and NO_ENTITLEMENT from that instant on. */
export function applyExpiry(entitlement: Entitlement, nowMs: number): Entitlement {
  return entitlement.active && nowMs < Date.parse(entitlement.expiresAt) ? entitlement : NO_ENTITLEMENT
}
