export const API_PREFIX = '/api/v1';

/** Set beside the refresh token's cookie, which scripts can't read, so that a page knows there is one. */
export const SIGNED_IN_COOKIE = 'quietword_signed_in';

/** App addresses that leave the app: in mail and on table cards. The app's linking config answers them. */
export const appPaths = {
    place: (placeId: string): string => `/place/${placeId}`,
    spot: (code: string): string => `/c/${code}`,
    invitation: (token: string): string => `/join?token=${token}`,
    terms: '/terms',
    privacy: '/privacy',
    thread: (feedbackId: string): string => `/thread/${feedbackId}`,
    signInLink: (token: string, placeId?: string, next?: string): string =>
        `/link?token=${token}${placeId ? `&placeId=${placeId}` : ''}${next ? `&next=${encodeURIComponent(next)}` : ''}`,
    inbox: '/inbox',
    myPlaces: '/places',
    placeQueue: '/operator/places',
    flags: '/operator/flags'
} as const;
