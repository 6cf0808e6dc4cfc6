/** The app's own data in a push. */
export interface PushData {
    feedbackId: string;
    /** A tap is ignored when someone else is signed in. */
    userId: string;
}

export const PUSH_CHANNEL_ID = 'feedback';
