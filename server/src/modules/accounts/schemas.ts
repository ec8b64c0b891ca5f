import {z} from 'zod';
import {createRequiredTextSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';
import {permissionNames} from '../../permissions.ts';
import {memberFieldSchema} from '../memberFields/schemas.ts';
import {subscriptionSchema} from '../subscriptions/schemas.ts';
import {membershipSchema, teamSchema} from '../teams/schemas.ts';
import {profileSchema} from '../users/schemas.ts';

export const accountSchema = z
  .object({
    user: profileSchema,
    team: z.union([teamSchema, z.null()]),
    membership: z.union([membershipSchema, z.null()]),
    permissions: z.array(z.enum(permissionNames).meta({id: 'Permission'})),
    memberFields: z.array(memberFieldSchema).describe("The team's, with the user's values"),
    subscription: subscriptionSchema,
    operator: z.object({name: z.string(), email: z.string()}),
  })
  .meta({id: 'Account'});

export const accountUpdateSchema = z
  .object({displayName: createRequiredTextSchema('Your name', limits.nameLength)})
  .meta({id: 'AccountUpdate'});

export type Account = z.output<typeof accountSchema>;
