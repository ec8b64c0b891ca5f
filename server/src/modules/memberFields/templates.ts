import type {MemberFieldRow} from '../../db/schema/memberFields.ts';
import {findLeadingLinkKey, findPlaceholderProblem, formatPlaceholder} from '../../placeholders.ts';

export type FieldDefinition = Pick<MemberFieldRow, 'key' | 'kind'>;

/** The message for a placeholder that cannot be filled in `urlTemplate`, if it has one. */
export function findUrlTemplateProblem(
  urlTemplate: string,
  fields: FieldDefinition[],
): string | undefined {
  const problem = findPlaceholderProblem(
    urlTemplate,
    fields.map(field => field.key),
  );
  const linkKey = findLeadingLinkKey(urlTemplate);
  if (problem || !linkKey || fields.some(({key, kind}) => key === linkKey && kind === 'link')) {
    return problem;
  }
  const placeholder = formatPlaceholder(linkKey);
  return `${placeholder} isn't a link. Put it inside an address, like example.com/${placeholder}.`;
}
