export const API_PREFIX = '/api/v1';

/** App addresses that leave the app: in mail and on table cards. The app's linking config answers them. */
export const appPaths = {
    place: (placeId: string): string => `/place/${placeId}`,
    spot: (code: string): string => `/c/${code}`,
    invitation: (token: string): string => `/join?token=${token}`,
    terms: '/terms',
    privacy: '/privacy',
    thread: (feedbackId: string): string => `/thread/${feedbackId}`,
    signInLink: (token: string, placeId?: string): string =>
        `/link?token=${token}${placeId ? `&placeId=${placeId}` : ''}`,
    inbox: '/inbox',
    placeQueue: '/operator/places'
} as const;
