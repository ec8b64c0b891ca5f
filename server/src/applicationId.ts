/** The iOS bundle ID and the Android package name. */
export const APPLICATION_ID = 'app.pitchkey';
