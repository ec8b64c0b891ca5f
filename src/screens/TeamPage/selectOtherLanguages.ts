import {createSelector} from '@reduxjs/toolkit';
import type {Language} from '../../services/generated/api';
import {selectItemsById} from '../../services/library/library.slice';
import {selectAccount} from '../../services/session/session.slice';

/** The languages of `versions`, apart from the team's. */
export function listOtherLanguages(
  versions: {language?: Language | null}[],
  teamLanguage?: Language,
): Language[] {
  const languages = new Set(versions.flatMap(version => version.language ?? []));
  return [...languages].filter(language => language !== teamLanguage);
}

export const selectOtherLanguages = createSelector(
  [selectItemsById, selectAccount],
  (itemsById, account) =>
    listOtherLanguages(
      Object.values(itemsById).flatMap(item => item.versions),
      account?.team?.language,
    ),
);
