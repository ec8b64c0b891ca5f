import {eq} from 'drizzle-orm';
import {ConfigurationError} from '../../config.ts';
import type {Database} from '../../db/client.ts';
import {shares} from '../../db/schema/shares.ts';
import {deleteContact} from '../people/editContacts.ts';

const LINK_PATTERN = /^(?:.*\/s\/)?(?<slug>[A-Za-z0-9]{8})\/?(?:[?#].*)?$/;

/** For a recipient who sends in their link. It deletes the sender's contact, as the app would. */
export async function runEraseRecipientCommand(
  database: Database,
  args: string[],
): Promise<string> {
  const slug = args.length === 1 ? args[0]?.match(LINK_PATTERN)?.groups?.slug : undefined;
  if (!slug) {
    throw new ConfigurationError('Usage: erase-recipient <link or its last 8 characters>');
  }
  const [share] = await database.select().from(shares).where(eq(shares.slug, slug));
  if (!share) {
    throw new ConfigurationError(`No share has the slug ${slug}`);
  }
  if (!share.contactId) {
    return `The share ${slug} has no recipient's name.`;
  }
  await deleteContact(database, share.userId, share.contactId);
  return `The recipient of ${slug} is erased from the sender's contacts and shares.`;
}
