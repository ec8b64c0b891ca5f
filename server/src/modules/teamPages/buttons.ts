import {randomUUID} from 'node:crypto';
import type {Database} from '../../db/client.ts';
import type {StoredButton} from '../../db/schema/teamPages.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {limits} from '../../limits.ts';
import {listMemberFields} from '../memberFields/queries.ts';
import {prepareButton} from './prepareButton.ts';
import {BUTTON_LIMIT_MESSAGE, type ButtonInput} from './schemas.ts';
import {editTeamPage} from './service.ts';

function createButtonLimitError(): ApiError {
  return new ApiError({
    status: 409,
    code: 'button_limit',
    title: BUTTON_LIMIT_MESSAGE,
    detail: `The team already has ${limits.buttonsPerPage} buttons`,
  });
}

export function createButtonNotFoundError(buttonId: string): ApiError {
  return new ApiError({
    status: 404,
    code: 'button_not_found',
    title: 'That button has been deleted.',
    detail: `The page has no button with id ${buttonId}`,
  });
}

/** Replaces the team's button with the ID of `input`, or adds one if `canAdd`. */
export async function saveTeamButton(
  database: Database,
  caller: MemberCaller,
  input: ButtonInput,
  {canAdd}: {canAdd: boolean},
): Promise<StoredButton | undefined> {
  const id = input.id ?? randomUUID();
  const page = await editTeamPage(database, caller, async ({buttons}, transaction) => {
    const fields = await listMemberFields(transaction, caller.team.id);
    const button = prepareButton({...input, id}, fields);
    const index = buttons.findIndex(existing => existing.id === id);
    if (index >= 0) {
      return {buttons: buttons.with(index, button)};
    }
    if (!canAdd) {
      throw createButtonNotFoundError(id);
    }
    if (buttons.length >= limits.buttonsPerPage) {
      throw createButtonLimitError();
    }
    return {buttons: [...buttons, button]};
  });
  return page.buttons.find(button => button.id === id);
}

/** Idempotent. The button's past clicks stay. */
export async function deleteTeamButton(
  database: Database,
  caller: MemberCaller,
  buttonId: string,
): Promise<void> {
  await editTeamPage(database, caller, async ({buttons}) => ({
    buttons: buttons.filter(button => button.id !== buttonId),
  }));
}
