import { decodeJwt } from "jose";
import { z } from "zod";

/** Decodes without verifying the signature: only payloads fetched from Apple over TLS are trusted. */
const jwsPayloadSchema = z.string().transform((jws, context): unknown => {
  try {
    return decodeJwt(jws);
  } catch {
    context.addIssue("must be a JWS");
    return z.NEVER;
  }
});

export const receiptSchema = jwsPayloadSchema.pipe(
  z.object({ originalTransactionId: z.string().regex(/^\d{1,32}$/) }),
);

const lastTransactionSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: jwsPayloadSchema.pipe(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      expiresDate: z.number(),
      appAccountToken: z.string().optional(),
      revocationDate: z.number().optional(),
      isUpgraded: z.boolean().optional(),
    }),
  ),
  signedRenewalInfo: jwsPayloadSchema.pipe(
    z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() }),
  ),
});
export type LastTransaction = z.infer<typeof lastTransactionSchema>;

export const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

/** The transaction id, or the original one, is invalid or not found. Other codes blame the caller. */
export const unknownTransactionSchema = z.object({
  errorCode: z.literal([4000006, 4000008, 4040005, 4040010]),
});
