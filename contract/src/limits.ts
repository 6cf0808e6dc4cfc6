export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Lengths count graphemes: what a reader sees as one character. */
export const textLimits = {
    feedback: 2000,
    message: 1000,
    answer: 300,
    question: 200,
    displayName: 80,
    placeName: 120,
    address: 300,
    openingHours: 500,
    offerTitle: 120,
    offerDescription: 500,
    reason: 1000,
    search: 100,
    spotLabel: 20
} as const;

export const limits = {
    unitsPerCharacter: 16,
    shortestPassword: 8,
    longestPassword: 256,
    pageSize: 50,
    questionsPerPlace: 10,
    spotsPerPlace: 1000,
    membersPerPlace: 100,
    offersPerPlace: 200,
    retiredQuestionsPerPlace: 500,
    mailedCodeLength: 6,
    phrasesPerFeedback: 20,
    searchRadiusMetres: 5000,
    onSiteMetres: 200,
    accuracyMetres: 100,
    rewardCodeLength: 8,
    longestExpiryDays: 3650,
    largestAmount: 1_000_000_000,
    bodyBytes: 512 * 1024,
    frameBytes: 128 * 1024,
    photoBytes: 10 * 1024 * 1024
} as const;

export const durations = {
    betweenRatingsMs: DAY_MS,
    queuedRatingMs: 2 * HOUR_MS,
    freshFixMs: 10 * MINUTE_MS,
    draftFixMs: 30 * MINUTE_MS,
    endedEventListedMs: DAY_MS,
    invitationMs: 7 * DAY_MS,
    rewardClaimMs: DAY_MS,
    signInLinkMs: 15 * MINUTE_MS
} as const;

export const reportPeriods = [7, 30, 90] as const;
