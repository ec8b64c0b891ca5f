import {randomUUID} from 'node:crypto';
import type {Dependencies} from '../src/dependencies.ts';
import {authorizeCaller} from '../src/http/access.ts';
import {updateDisplayName} from '../src/modules/accounts/service.ts';
import {createSession} from '../src/modules/auth/sessions.ts';
import {recordPurchase} from '../src/modules/subscriptions/service.ts';

export interface Person {
  email: string;
  displayName: string;
}

interface SignedInUser extends Person {
  userId: string;
  token: string;
}

/** Creates a named account and a session without the email round trip. */
export async function createAccount(
  dependencies: Dependencies,
  person: Person,
): Promise<SignedInUser> {
  const {token, user} = await createSession(dependencies.database, person.email);
  const caller = await authorizeCaller(dependencies.database, `Bearer ${token}`, 'signedIn');
  await updateDisplayName(dependencies, caller, person.displayName);
  return {...person, userId: user.id, token};
}

export async function createSubscribedAccount(
  dependencies: Dependencies,
  person: Person,
): Promise<SignedInUser> {
  const account = await createAccount(dependencies, person);
  await recordPurchase(dependencies, account.userId, {
    productId: 'pitchkey.yearly',
    purchaseToken: `fake.pitchkey.yearly.active.${randomUUID()}`,
  });
  return account;
}
