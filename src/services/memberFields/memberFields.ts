import {createSelector} from '@reduxjs/toolkit';
import type {Item, MemberField, Version} from '../generated/api';
import {findPlaceholderProblem, getPlaceholderKey, listFieldKeys} from '../generated/placeholders';
import {selectAccount} from '../session/session.slice';
import type {RootState} from '../state';

const NO_FIELDS: MemberField[] = [];

export function selectMemberFields(state: RootState): MemberField[] {
  return selectAccount(state)?.memberFields ?? NO_FIELDS;
}

export function getFieldKey({placeholder}: MemberField): string {
  return getPlaceholderKey(placeholder);
}

export const selectFieldKeys = createSelector([selectMemberFields], fields =>
  fields.map(getFieldKey),
);

/** The texts of an item that reach a recipient who is sent one of `versions`. */
function listRecipientTexts(item: Item, versions: Version[]): string[] {
  return [
    item.recipientTitle ?? item.title,
    item.url ?? '',
    item.guideBody ?? '',
    ...versions.map(version => version.body),
  ];
}

/** The fields that the user must fill in before sending `item` with `version`. */
export function listMissingFields(
  fields: MemberField[],
  item: Item,
  version: Version | undefined,
): MemberField[] {
  const keys = listFieldKeys(listRecipientTexts(item, version ? [version] : []));
  return fields.filter(field => !field.value && keys.includes(getFieldKey(field)));
}

/** The message for an unknown or unclosed placeholder in a stored item, if it has one. */
export function findItemProblem(item: Item, fieldKeys: string[]): string | undefined {
  return findPlaceholderProblem(listRecipientTexts(item, item.versions).join('\n'), fieldKeys);
}
