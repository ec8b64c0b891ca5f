const MEGABYTE = 1024 * 1024;

/** Input limits. `openapi.json` publishes them as `x-limits`, and the app's forms use that copy. */
export const limits = {
  nameLength: 60,
  emailLength: 254,
  categoryNameLength: 40,
  titleLength: 80,
  versionLabelLength: 30,
  versionBodyLength: 2_000,
  versionsPerItem: 5,
  guideBodyLength: 20_000,
  urlLength: 2_000,
  postTextLength: 1_000,
  dailyGoal: 500,
  categoriesPerTeam: 200,
  itemsPerTeam: 5_000,
  membersPerTeam: 20_000,
  libraryTextBytes: 3 * MEGABYTE,
  sharesPerDay: 2_000,
  jsonBodyBytes: 256 * 1024,
  importBytes: 5 * MEGABYTE,
  videoBytes: 500 * MEGABYTE,
  pdfBytes: 25 * MEGABYTE,
  thumbnailBytes: 15 * MEGABYTE,
  voiceNoteBytes: 10 * MEGABYTE,
  voiceNoteSeconds: 180,
} as const;
