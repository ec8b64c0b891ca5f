import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getTeamRoom} from '../../realtime/rooms.ts';
import {setDefaultFollowUpScript} from '../library/defaultFollowUp.ts';
import {editLibrary} from '../library/editLibrary.ts';
import {listCategories, listItems} from '../library/queries.ts';
import {emptyValues} from './columns.ts';
import {planImport} from './planImport.ts';
import type {ImportResult, StarterLanguage} from './schemas.ts';
import type {ImportRow} from './sheet.ts';
import {spanishStarterCategories} from './spanishStarterScripts.ts';
import {starterCategories, type StarterCategory} from './starterScripts.ts';
import {writePlan} from './writePlan.ts';

const starterLibraries: Record<
  StarterLanguage,
  {categories: StarterCategory[]; followUpTitle: string}
> = {
  en: {categories: starterCategories, followUpTitle: 'Checking in'},
  es: {categories: spanishStarterCategories, followUpTitle: 'Retomar el contacto'},
};

/** The starter scripts in the form of a spreadsheet's rows. */
export function listStarterRows(language: StarterLanguage): ImportRow[] {
  return starterLibraries[language].categories
    .flatMap(({name: category, scripts}) =>
      Object.entries(scripts).flatMap(([title, messages]) =>
        Object.entries(messages).map(([version, message]) => ({category, title, version, message})),
      ),
    )
    .map((values, index) => ({
      location: {sheetName: null, rowNumber: index + 1},
      values: {...emptyValues, ...values, language},
    }));
}

/** Also makes one of the scripts the team's follow-up script, unless the team has one. */
export async function addStarterLibrary(
  dependencies: Dependencies,
  {membership, team}: MemberCaller,
  language: StarterLanguage = team.language === 'es' ? 'es' : 'en',
): Promise<ImportResult> {
  const teamId = team.id;
  const {categories, followUpTitle} = starterLibraries[language];
  const {result} = await editLibrary(dependencies, membership, async transaction => {
    const library = {
      categories: await listCategories(transaction, teamId),
      items: await listItems(transaction, teamId),
    };
    const plan = planImport(listStarterRows(language), library, []);
    const icons = new Map(categories.map(({name, icon}) => [name, icon]));
    const edit = await writePlan(transaction, membership, plan, icons);
    const followUp = (await listItems(transaction, teamId)).findLast(
      item => item.title === followUpTitle && item.type === 'script' && !item.isTeamOnly,
    );
    if (followUp) {
      await setDefaultFollowUpScript(transaction, teamId, followUp.id);
    }
    return edit;
  });
  dependencies.publisher.publishEvent(getTeamRoom(teamId), 'team:updated', {teamId});
  return result;
}
