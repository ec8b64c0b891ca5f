const hoursAfterNoon = new Date().getUTCHours() - 12;

/** A zone in which it is noon now, so that no day or week ends during a test. */
export const MIDDAY_TIME_ZONE = `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
