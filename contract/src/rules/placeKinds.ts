export const placeKinds = ['business', 'public_service', 'event', 'product'] as const;
export type PlaceKind = (typeof placeKinds)[number];

export const placeStatuses = ['pending', 'active', 'suspended'] as const;
export type PlaceStatus = (typeof placeStatuses)[number];

export const questionTypes = ['stars', 'yesno', 'text'] as const;
export type QuestionType = (typeof questionTypes)[number];
