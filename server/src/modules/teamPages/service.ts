import {eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {teamPages, type TeamPageRow} from '../../db/schema/teamPages.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {DEFAULT_TEAM_COLOR, teamColorNames, teamColors} from '../../teamColors.ts';
import {getPicturePath} from '../media/pictures.ts';
import {runWithPermission} from '../teams/lockTeam.ts';
import type {TeamPage} from './schemas.ts';

type TeamPageChange = Partial<Omit<TeamPageRow, 'teamId'>>;

const colorChoices = teamColorNames.map(name => ({name, ...teamColors[name]}));

function presentTeamPage(page: TeamPageRow): TeamPage {
  return {...page, colorChoices, logoPath: getPicturePath(page.logoKey)};
}

async function readTeamPage(database: Database, teamId: string): Promise<TeamPageRow> {
  const [page] = await database.select().from(teamPages).where(eq(teamPages.teamId, teamId));
  return (
    page ?? {teamId, color: DEFAULT_TEAM_COLOR, logoKey: null, isInterestEnabled: true, buttons: []}
  );
}

export async function getTeamPage(database: Database, teamId: string): Promise<TeamPage> {
  return presentTeamPage(await readTeamPage(database, teamId));
}

/** Applies the change that `buildChange` derives from the current page, under the team's lock. */
export function editTeamPage(
  database: Database,
  caller: MemberCaller,
  buildChange: (page: TeamPageRow, transaction: Database) => Promise<TeamPageChange>,
): Promise<TeamPage> {
  return runWithPermission(database, caller, 'editLibrary', async transaction => {
    const currentPage = await readTeamPage(transaction, caller.team.id);
    const page = {...currentPage, ...(await buildChange(currentPage, transaction))};
    await transaction
      .insert(teamPages)
      .values(page)
      .onConflictDoUpdate({target: teamPages.teamId, set: page});
    return presentTeamPage(page);
  });
}
