import {hash} from 'node:crypto';
import {memoize} from '../../../memoize.ts';
import type {PageContent} from '../pageContent.ts';

const getShortHash = memoize(1_000, text => hash('sha256', text).slice(0, 6));

/**
 * The path changes with everything that the card shows, so that messaging apps refetch it. Only
 * the item's ID and `language` select the card, so an old path never stops working.
 */
export function getCardPath({item, teamName, color, logoKey, language}: PageContent): string {
  const teamVersion = getShortHash(`${teamName} ${color} ${logoKey}`);
  return `/cards/${item.id}/${item.updatedAt.getTime()}-${teamVersion}.jpg?language=${language}`;
}
