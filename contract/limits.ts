/** Every limit value. The database gets each one as a function in its `limits` schema. */
export const limits = {
  maxChargeYen: 50_000,
  maxBalanceYen: 100_000,
  maxDailyTransferYen: 50_000,
  /** Far above any real price, and well inside a 32-bit integer. */
  maxAmountYen: 99_999_999,
  maxCouponQuantity: 1_000,
  maxMessageCharacters: 50,
  maxNameCharacters: 100,

  payTokenSeconds: 60,
  oneTimeCodeSeconds: 300,
  oneTimeCodeTries: 5,
  pinTries: 5,
  temporaryPinSeconds: 72 * 3600,
  /** A sign-in that is not used for this long ends. */
  refreshTokenSeconds: 180 * 86_400,

  maxPageSize: 100,
  maxBodyBytes: 16 * 1024,
  maxBodyDepth: 8,
  maxPhotoBytes: 8 * 1024 * 1024,
  maxParallelUploads: 16,

  /** The counts below are each allowed once per window. */
  rateWindowSeconds: 600,
  codesPerAddress: 5,
  /** High, because a carrier puts many honest phones behind one IP address. */
  codesPerCaller: 500,
  lookUpsPerMember: 30,
  wrongTokensPerStore: 30,
  bankLinksPerMember: 10,
  requestsPerInactiveMember: 200,
} as const;

/** How a client waits for a money call whose answer does not come. */
export const timings = {
  answerTimeoutMs: 15_000,
  resultPollMs: 1_000,
  abandonAfterMs: 10_000,
  fallbackPollMs: 5_000,
} as const;
