import {hash} from 'node:crypto';
import type {PageContent} from '../pageContent.ts';

/**
 * The path changes with everything that the card shows, so that messaging apps refetch it. Only
 * the item's ID and `language` select the card, so an old path never stops working.
 */
export function getCardPath({item, teamName, color, logoKey, language}: PageContent): string {
  const teamVersion = hash('md5', `${teamName} ${color} ${logoKey}`).slice(0, 6);
  return `/cards/${item.id}/${item.updatedAt.getTime()}-${teamVersion}.jpg?language=${language}`;
}
