import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {and, desc, eq, gt} from 'drizzle-orm';
import sharp from 'sharp';
import type {Database} from '../../src/db/client.ts';
import {getOnlyRow} from '../../src/db/rows.ts';
import {users} from '../../src/db/schema/accounts.ts';
import {clicks} from '../../src/db/schema/clicks.ts';
import {shares} from '../../src/db/schema/shares.ts';
import {teamPages, type StoredButton} from '../../src/db/schema/teamPages.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {withTemporaryDirectory} from '../../src/modules/ingestion/processing/conversion.ts';
import {generatePictureKey, type PublicPictureName} from '../../src/modules/media/pictures.ts';
import {demoLeader, demoMember} from './people.ts';

interface Portrait {
  background: string;
  skin: string;
  hair: string;
  shirt: string;
  hasLongHair: boolean;
}

const portraitsByEmail: Record<string, Portrait> = {
  [demoLeader.email]: {
    background: '#D6E8FF',
    skin: '#8A5636',
    hair: '#1E1512',
    shirt: '#1F6F5C',
    hasLongHair: false,
  },
  [demoMember.email]: {
    background: '#FFE3C2',
    skin: '#C98A5E',
    hair: '#40261C',
    shirt: '#6234C9',
    hasLongHair: true,
  },
  'noor@example.com': {
    background: '#FBDDE6',
    skin: '#D9A47C',
    hair: '#201A24',
    shirt: '#C8553D',
    hasLongHair: true,
  },
  'felix@example.com': {
    background: '#E1F1DA',
    skin: '#F0C3A0',
    hair: '#A8702F',
    shirt: '#27456E',
    hasLongHair: false,
  },
};

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="144" height="144" viewBox="0 0 24 24">
  <circle cx="17.5" cy="7" r="2.5" fill="#E9A23B"/>
  <path d="M1.5 20 9 5.5l4.5 8 2.5-3 6.5 9.500z" fill="#0B7049"/>
  <path d="m9 5.5 2.5 4.5-1.6 1.5-1-1.3-2.5.400z" fill="#DCF5E8"/></svg>`;

const orderButton: StoredButton = {
  id: randomUUID(),
  label: 'Order now',
  labels: {es: 'Hacer un pedido'},
  url: '{shop_link}',
};

const demoClicks = [
  {kind: 'button', buttonId: orderButton.id, label: orderButton.label},
  {kind: 'interest', label: "I'm interested"},
  {kind: 'message', label: 'Message'},
] as const;

function drawPortrait({background, skin, hair, shirt, hasLongHair}: Portrait): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>
    ${hasLongHair ? `<path d="M24 80V44a26 28 0 0 1 52 0v36z" fill="${hair}"/>` : ''}
    <path d="M14 100c0-18 14-26 36-26s36 8 36 26z" fill="${shirt}"/>
    <path d="M42 60h16v15a8 8 0 0 1-16 0z" fill="${skin}"/>
    <ellipse cx="50" cy="46" rx="18" ry="21" fill="${skin}"/>
    <path d="M31 44c-3-32 41-32 38 0-3-7-7-11-12-12-8 5-20 4-26 12z" fill="${hair}"/>
    <circle cx="43" cy="47" r="1.8" fill="#241813"/><circle cx="57" cy="47" r="1.8" fill="#241813"/>
    <path d="M43 55q7 8 14 0z" fill="#fff"/></svg>`;
}

async function storeDrawing(
  {mediaStore}: Dependencies,
  ownerId: string,
  fileName: PublicPictureName,
  svg: string,
): Promise<string> {
  const key = generatePictureKey(ownerId, fileName);
  await withTemporaryDirectory(async directory => {
    const filePath = path.join(directory, fileName);
    await sharp(Buffer.from(svg)).toFile(filePath);
    await mediaStore.writeFile(key, filePath);
  });
  return key;
}

/** Adds a click to the user's latest open, and every third of the older ones that were dealt with. */
async function insertClicks(database: Database, userId: string): Promise<void> {
  const openedShares = await database
    .select()
    .from(shares)
    .where(and(eq(shares.userId, userId), gt(shares.openCount, 0)))
    .orderBy(desc(shares.lastOpenedAt));
  const [latestShare, ...olderShares] = openedShares;
  const settledShares = olderShares.filter(
    ({lastOpenedAt, followedUpAt}) => lastOpenedAt && followedUpAt && followedUpAt > lastOpenedAt,
  );
  const clickedShares = [latestShare, ...settledShares.filter((_share, index) => index % 3 === 0)];
  for (const [index, share] of clickedShares.entries()) {
    const click = demoClicks[index % demoClicks.length];
    if (share?.lastOpenedAt && click) {
      const clickedAt = new Date(share.lastOpenedAt.getTime() + 20_000);
      await database.insert(clicks).values({...click, shareId: share.id, clickedAt});
      await database.update(shares).set({lastClickedAt: clickedAt}).where(eq(shares.id, share.id));
    }
  }
}

/** Gives the team a color, a logo and a button, and most members a photo, a chat and some clicks. */
export async function createDemoPages(dependencies: Dependencies, teamId: string): Promise<void> {
  const {database} = dependencies;
  const logoKey = await storeDrawing(dependencies, teamId, 'logo.png', LOGO);
  await database
    .insert(teamPages)
    .values({teamId, color: 'green', logoKey, buttons: [orderButton]});
  for (const [email, portrait] of Object.entries(portraitsByEmail)) {
    const user = getOnlyRow(await database.select().from(users).where(eq(users.email, email)));
    const photoKey = await storeDrawing(dependencies, user.id, 'photo.jpg', drawPortrait(portrait));
    await database
      .update(users)
      .set({photoKey, contactMethod: {app: 'email', handle: email}})
      .where(eq(users.id, user.id));
    await insertClicks(database, user.id);
  }
}
