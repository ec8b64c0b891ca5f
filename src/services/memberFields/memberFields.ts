import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {memoizeByObject} from '../../utils/memoizeByObject';
import type {Item, MemberField, Version} from '../generated/api';
import {findPlaceholderProblem, getPlaceholderKey, listFieldKeys} from '../generated/placeholders';
import {selectItems} from '../library/library.slice';
import {selectAccount} from '../session/session.slice';
import type {RootState} from '../state';

const NO_FIELDS: MemberField[] = [];

export function selectMemberFields(state: RootState): MemberField[] {
  return selectAccount(state)?.memberFields ?? NO_FIELDS;
}

export function getFieldKey({placeholder}: MemberField): string {
  return getPlaceholderKey(placeholder);
}

export const selectFieldKeys = createSelector(
  [selectMemberFields],
  fields => fields.map(getFieldKey),
  {
    // Every fetch of the account replaces its fields.
    memoizeOptions: {resultEqualityCheck: shallowEqual},
  },
);

/** The texts of an item that reach a recipient who is sent one of `versions`. */
function listRecipientTexts(item: Item, versions: Version[]): string[] {
  const itemTexts = [item.recipientTitle ?? item.title, item.url ?? '', item.guideBody ?? ''];
  return itemTexts.concat(versions.map(version => version.body));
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

function hasPlaceholderProblem(item: Item, fieldKeys: string[]): boolean {
  // Nearly every text has no other placeholder, and removing this one spares it the slow search.
  const text = listRecipientTexts(item, item.versions).join('\n').replaceAll('{first_name}', ' ');
  return findPlaceholderProblem(text, fieldKeys) !== undefined;
}

/** Checks each item once, until the team's fields change. */
const selectProblemPredicate = createSelector([selectFieldKeys], fieldKeys =>
  memoizeByObject((item: Item) => hasPlaceholderProblem(item, fieldKeys)),
);

/** The stored items that have an unknown or unclosed placeholder. */
export const selectItemsWithProblems = createSelector(
  [selectItems, selectProblemPredicate],
  (items, hasProblem) => items.filter(hasProblem),
);
