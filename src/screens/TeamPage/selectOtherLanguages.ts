import {createSelector} from '@reduxjs/toolkit';
import type {Language} from '../../services/generated/api';
import {selectItems} from '../../services/library/library.slice';
import {selectAccount} from '../../services/session/session.slice';

/** The languages of `versions`, apart from the team's. */
export function listOtherLanguages(
  versions: {language?: Language | null}[],
  teamLanguage?: Language,
): Language[] {
  const languages = new Set(versions.flatMap(version => version.language ?? []));
  return [...languages].filter(language => language !== teamLanguage);
}

export const selectOtherLanguages = createSelector([selectItems, selectAccount], (items, account) =>
  listOtherLanguages(
    items.flatMap(item => item.versions),
    account?.team?.language,
  ),
);
