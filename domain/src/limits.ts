const MINUTE = 60_000;

/** The product's limits. Text limits count what a reader calls characters. */
export const LIMITS = {
  nameCharacters: 40,
  relationCharacters: 30,
  roomCharacters: 40,
  searchCharacters: 100,
  messageCharacters: 1000,
  accounts: 5,
  accountDigits: { min: 10, max: 16 },
  noticeRecipients: 300,
  giftRecipients: 100,
  photos: 60,
  clips: 10,
  clipSeconds: 60,
  onsiteItems: 100,
  captionCharacters: 60,
  uploadBytes: 500 * 1024 * 1024,
  picturePixels: 256_000_000,
  jsonBodyBytes: 512 * 1024,
  pageSize: { usual: 50, max: 300 },
  signInCodeMs: 10 * MINUTE,
  signInTries: 5,
  signInLockMs: 15 * MINUTE,
  requestTimeoutMs: 15_000,
  pollingMs: 5000,
  heartbeatMs: 10_000,
} as const;
