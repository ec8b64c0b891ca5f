import {z} from 'zod';
import {createRequiredTextSchema, dateTimeSchema} from '../../http/validation.ts';

export const subscriptionSchema = z
  .object({
    status: z.enum(['active', 'grace', 'expired', 'none']),
    source: z
      .enum(['store', 'user_grant', 'team_grant', 'none'])
      .describe('A store purchase, or a grant by the operator'),
    productId: z.string().nullable(),
    expiresAt: dateTimeSchema.nullable(),
  })
  .meta({id: 'Subscription'});

export const purchaseSchema = z
  .object({
    productId: createRequiredTextSchema('The product', 200),
    purchaseToken: createRequiredTextSchema('The receipt', 20_000),
  })
  .meta({id: 'Purchase'});

export const storeNotificationSchema = z
  .object({signedPayload: z.string().min(1)})
  .meta({id: 'StoreNotification'});

export type Subscription = z.output<typeof subscriptionSchema>;
export type Purchase = z.output<typeof purchaseSchema>;
