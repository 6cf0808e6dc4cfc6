import { appPaths, type Role } from '@quietword/contract';

interface OfPlace {
    placeId: string;
}

interface OfFeedback {
    feedbackId: string;
}

/** `next` is the path to open once signed in. */
type BeforeSignIn = { next?: string } | undefined;

export type ScreenParams = {
    SignIn: BeforeSignIn;
    SignUp: BeforeSignIn;
    RequestLink: BeforeSignIn;
    SignInLink: { token: string; placeId?: string; next?: string };
    ChooseRole: undefined;
    Privacy: undefined;

    Nearby: undefined;
    PlaceDetail: OfPlace & { spotCode?: string };
    Rate: OfPlace & { step?: string; spotCode?: string };
    Thanks: { clientId: string };
    MyFeedback: undefined;
    EditFeedback: OfFeedback;
    Wallet: undefined;

    /** The filters, so that a reload keeps them. */
    Inbox: Record<string, string | undefined> | undefined;
    /** `spotCode` is the card that was just scanned again. */
    Thread: OfFeedback & { spotCode?: string };
    MyPlaces: undefined;
    NewPlace: undefined;
    ManagePlace: OfPlace;
    EditPlace: OfPlace;
    Questionnaire: OfPlace;
    Offers: OfPlace;
    /** `offerId` is `new` for a new one. */
    EditOffer: OfPlace & { offerId: string };
    Spots: OfPlace;
    Reports: { placeId?: string; days?: string } | undefined;
    Redeem: undefined;

    PlaceQueue: undefined;
    Flags: undefined;
    Users: undefined;

    Settings: undefined;
    Profile: undefined;
    Password: BeforeSignIn;
    Notifications: undefined;
    Language: undefined;
    DeleteAccount: undefined;
    Call: { spotCode: string };
    SpotCard: { code: string };
    ScanCard: undefined;
    Join: { token: string };
    Team: OfPlace;
    Email: undefined;
    Terms: undefined;
};
export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
    route: { params: ScreenParams[Name] };
}

export const screenPaths: Record<ScreenName, string> = {
    SignIn: '/sign-in',
    SignUp: '/sign-up',
    RequestLink: '/request-link',
    SignInLink: '/link',
    ChooseRole: '/welcome',
    Privacy: '/privacy',
    Nearby: '/nearby',
    PlaceDetail: '/nearby/:placeId',
    Rate: '/nearby/:placeId/rate',
    Thanks: '/thanks/:clientId',
    MyFeedback: '/feedback',
    EditFeedback: '/thread/:feedbackId/edit',
    Wallet: '/wallet',
    Inbox: appPaths.inbox,
    Thread: appPaths.thread(':feedbackId'),
    MyPlaces: '/places',
    NewPlace: '/places/new',
    ManagePlace: '/places/:placeId',
    EditPlace: '/places/:placeId/edit',
    Questionnaire: '/places/:placeId/questions',
    Offers: '/places/:placeId/offers',
    EditOffer: '/places/:placeId/offers/:offerId',
    Spots: '/places/:placeId/spots',
    Reports: '/reports',
    Redeem: '/redeem',
    PlaceQueue: appPaths.placeQueue,
    Flags: '/operator/flags',
    Users: '/operator/users',
    Terms: appPaths.terms,
    Email: '/settings/email',
    Team: '/places/:placeId/team',
    Join: '/join',
    ScanCard: '/nearby/scan',
    SpotCard: '/nearby/card/:code',
    Call: '/nearby/card/:spotCode/call',
    Settings: '/settings',
    Profile: '/settings/profile',
    Password: '/settings/password',
    Notifications: '/settings/notifications',
    Language: '/settings/language',
    DeleteAccount: '/settings/delete-account'
};

/** Each tab is a stack, whose first screen is its root. A screen is in one tab per role. */
export const tabs = {
    nearby: { icon: 'map', screens: ['Nearby', 'PlaceDetail', 'Rate', 'Thanks', 'ScanCard', 'SpotCard', 'Call'] },
    feedback: { icon: 'chatbubbles', screens: ['MyFeedback', 'Thread', 'EditFeedback'] },
    wallet: { icon: 'wallet', screens: ['Wallet'] },
    places: {
        icon: 'storefront',
        screens: [
            'MyPlaces',
            'NewPlace',
            'ManagePlace',
            'EditPlace',
            'Questionnaire',
            'Offers',
            'EditOffer',
            'Spots',
            'Team'
        ]
    },
    inbox: { icon: 'chatbubbles', screens: ['Inbox', 'Thread'] },
    reports: { icon: 'stats-chart', screens: ['Reports'] },
    redeem: { icon: 'qr-code', screens: ['Redeem'] },
    review: { icon: 'storefront', screens: ['PlaceQueue'] },
    flags: { icon: 'flag', screens: ['Flags', 'Thread'] },
    users: { icon: 'people', screens: ['Users'] },
    settings: {
        icon: 'person',
        screens: [
            'Settings',
            'Profile',
            'Password',
            'Notifications',
            'Email',
            'Language',
            'Privacy',
            'Terms',
            'DeleteAccount'
        ]
    }
} as const satisfies Record<string, { icon: string; screens: ScreenName[] }>;
export type TabName = keyof typeof tabs;

export const tabsOfRole: Record<Role, TabName[]> = {
    consumer: ['nearby', 'feedback', 'wallet', 'settings'],
    business: ['places', 'inbox', 'reports', 'redeem', 'settings'],
    operator: ['review', 'flags', 'users', 'settings']
};

export const signedOutScreens: ScreenName[] = [
    'SignIn',
    'SignUp',
    'RequestLink',
    'SignInLink',
    'Join',
    'Privacy',
    'Terms'
];

/** On a phone these take the whole window, since they need the foot of it. */
export const screensWithoutTabBar: ScreenName[] = ['Rate', 'Call', 'Thanks', 'Thread', 'EditFeedback'];
