/** The languages of the recipient's page. */
export const languages = ['en', 'es', 'pt', 'fr', 'de'] as const;

export type Language = (typeof languages)[number];
