import express, {type Router} from 'express';
import type {Dependencies} from '../../dependencies.ts';
import {createPageErrorHandler} from '../../web/pageErrorHandler.ts';
import {getInitials, sendPage} from '../../web/pages.ts';
import {findInvitingTeam} from '../teams/invites.ts';
import {createAndroidAssetLinks, createAppleAssociation} from './appLinks.ts';

const LEGAL_PAGE_TITLES = {
  privacy: 'Privacy Policy',
  terms: 'Terms of Use',
  'delete-account': 'Delete your account',
};

/** The home and invite pages, the legal pages, and the files that let invite links open the app. */
export function createSiteRouter({config, database, logger}: Dependencies): Router {
  const router = express.Router();

  router.get('/', (_request, response) => {
    sendPage(response, 'site/home', {
      title: 'Send what sells',
      appStoreUrl: config.APP_STORE_URL,
      playStoreUrl: config.PLAY_STORE_URL,
    });
  });

  router.get('/join/:inviteToken', async (request, response) => {
    // Messaging apps can include the punctuation, space or emoji that follows a link.
    const inviteToken = request.params.inviteToken.replace(/[^\w-].*$/s, '');
    const invitingTeam = await findInvitingTeam(database, {inviteToken});
    if (!invitingTeam) {
      sendPage(response.status(404), 'site/inviteNotFound', {title: 'This invite no longer works'});
      return;
    }
    const {team, leaderName} = invitingTeam;
    sendPage(response, 'site/invite', {
      title: `Join ${team.name}`,
      description: `${leaderName ?? 'The team leader'} invited you to Pitchkey.`,
      url: `${config.PUBLIC_URL}/join/${inviteToken}`,
      teamName: team.name,
      teamInitials: getInitials(team.name),
      leaderName,
      joinCode: team.joinCode,
      appUrl: `pitchkey://join/${inviteToken}`,
      appStoreUrl: config.APP_STORE_URL,
      playStoreUrl: config.PLAY_STORE_URL,
    });
  });

  for (const [name, title] of Object.entries(LEGAL_PAGE_TITLES)) {
    router.get(`/${name}`, (_request, response) => {
      const operator = {name: config.OPERATOR_NAME, email: config.OPERATOR_EMAIL};
      sendPage(response, `site/${name}`, {title, operator});
    });
  }

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json(createAppleAssociation(config));
  });
  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(createAndroidAssetLinks(config));
  });

  return router.use(createPageErrorHandler(logger));
}
