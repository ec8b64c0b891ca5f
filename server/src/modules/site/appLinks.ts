import {APPLICATION_ID} from '../../applicationId.ts';
import type {Config} from '../../config.ts';

/** Claims the invite path only: a tracked link must open in the recipient's browser. */
export function createAppleAssociation({APPLE_TEAM_ID}: Config): object {
  const details = APPLE_TEAM_ID
    ? [{appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`], components: [{'/': '/join/*'}]}]
    : [];
  return {applinks: {details}};
}

/** On Android, the manifest's intent filter limits the claim to the invite path. */
export function createAndroidAssetLinks({ANDROID_CERTIFICATE_FINGERPRINTS}: Config): object[] {
  if (ANDROID_CERTIFICATE_FINGERPRINTS.length === 0) {
    return [];
  }
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
  ];
}
