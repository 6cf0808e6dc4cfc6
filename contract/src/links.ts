/** App addresses that leave the app: in mail and on table cards. The app's linking config answers them. */
export const appPaths = {
    place: (placeId: string): string => `/place/${placeId}`,
    thread: (feedbackId: string): string => `/thread/${feedbackId}`,
    signInLink: (token: string, placeId?: string): string =>
        `/link?token=${token}${placeId ? `&placeId=${placeId}` : ''}`,
    inbox: '/inbox',
    placeQueue: '/operator/places'
} as const;

/** The app's own data in a push. */
export interface PushData {
    feedbackId: string;
    /** A tap is ignored when someone else is signed in. */
    userId: string;
}

export const PUSH_CHANNEL_ID = 'feedback';
