/** Stroke paths on a 24×24 grid, for the pages and the preview cards. */
export const iconPaths = {
  script: 'M6 4h12a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3H8l-5 4V7a3 3 0 0 1 3-3zM8 8.5h8M8 12.5h5',
  video: 'M8 4.5l12 7.5-12 7.5z',
  guide: 'M12 7c-1.5-2-5-2.5-9-2.5v13c4 0 7.5.5 9 2.5 1.5-2 5-2.5 9-2.5v-13c-4 0-7.5.5-9 2.5v13',
  pdf: 'M7 3h7l5 5v11a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM14 3v5h5M9 13h6M9 17h4',
  image:
    'M6 4h12a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3zM3 16l5-5 8 9M13 16l3-3 5 5M15.5 8.5v.1',
  link: 'M10 5H7a3 3 0 0 0-3 3v9a3 3 0 0 0 3 3h9a3 3 0 0 0 3-3v-3M15 4h5v5M20 4l-9 9',
  archive: 'M3 4h18v5H3zM5 9v9a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9M10 13h4',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7v5l3 2',
  search: 'M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14zM16 16l5 5',
  warning: 'M12 3l10 17H2zM12 10v4M12 17v.1',
  download: 'M12 3v12M7 10l5 5 5-5M4 15v4a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-4',
  hand: 'M7 13V6a1.75 1.75 0 0 1 3.5 0v5V4a1.75 1.75 0 0 1 3.5 0v7V5.5a1.75 1.75 0 0 1 3.5 0V12V9a1.75 1.75 0 0 1 3.5 0v5a8 8 0 0 1-14 5.3L3 15a1.8 1.8 0 0 1 2.7-2.3L7 14',
  chat: 'M7.5 19.8A9 9 0 1 0 4.2 16.5L3 21z',
  check: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM8.5 12l2.5 2.5 4.5-5',
} as const;

/** Each icon as an inline `<svg>` element. Templates receive this as `it.icons`. */
export const iconElements = Object.fromEntries(
  Object.entries(iconPaths).map(([name, path]) => [
    name,
    `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`,
  ]),
);
