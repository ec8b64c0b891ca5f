/** The server replaces this with the recipient's name. */
export const NAME_TOKEN = '{first_name}';
