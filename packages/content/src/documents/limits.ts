const MEGABYTE = 1024 * 1024;

/** What the app, the console and the server all hold content to. Lengths count characters. */
export const LIMITS = {
  exercises: 10_000,
  topics: 500,
  idLength: 64,
  titleLength: 120,
  textLength: 20_000,
  addressLength: 2_000,
  contactLength: 254,
  noteLength: 200,
  /** One document as JSON. */
  documentBytes: 8 * MEGABYTE,
  importBytes: 8 * MEGABYTE,
  videoBytes: 1024 * MEGABYTE,
  videos: 1_000,
  passwordMinLength: 10,
  passwordMaxLength: 200,
} as const;
