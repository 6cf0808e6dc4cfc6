import { type Deferred, deferred } from '@components/layout/deferred';

import type { ScreenName, ScreenProps } from '@util/navigation/screenMap';

export const screens: { [Name in ScreenName]: Deferred<ScreenProps<Name>> } = {
    SignIn: deferred(() => import('@screens/account/SignIn')),
    SignUp: deferred(() => import('@screens/account/SignUp')),
    RequestLink: deferred(() => import('@screens/account/RequestLink')),
    SignInLink: deferred(() => import('@screens/account/SignInLink')),
    ChooseRole: deferred(() => import('@screens/account/ChooseRole')),
    Nearby: deferred(() => import('@screens/nearby/Nearby')),
    PlaceDetail: deferred(() => import('@screens/nearby/PlaceDetail')),
    Rate: deferred(() => import('@screens/rating/Rate')),
    Thanks: deferred(() => import('@screens/rating/Thanks')),
    EditFeedback: deferred(() => import('@screens/rating/EditFeedback')),
    MyFeedback: deferred(() => import('@screens/feedback/MyFeedback')),
    Inbox: deferred(() => import('@screens/feedback/Inbox')),
    Thread: deferred(() => import('@screens/thread/Thread')),
    Wallet: deferred(() => import('@screens/rewards/Wallet')),
    Offers: deferred(() => import('@screens/rewards/Offers')),
    EditOffer: deferred(() => import('@screens/rewards/EditOffer')),
    Redeem: deferred(() => import('@screens/rewards/Redeem')),
    MyPlaces: deferred(() => import('@screens/places/MyPlaces')),
    NewPlace: deferred<ScreenProps<'NewPlace'>>(() => import('@screens/places/EditPlace')),
    ManagePlace: deferred(() => import('@screens/places/ManagePlace')),
    EditPlace: deferred<ScreenProps<'EditPlace'>>(() => import('@screens/places/EditPlace')),
    Questionnaire: deferred(() => import('@screens/places/Questionnaire')),
    Spots: deferred(() => import('@screens/spots/Spots')),
    Reports: deferred(() => import('@screens/reports/Reports')),
    PlaceQueue: deferred(() => import('@screens/operator/PlaceQueue')),
    Flags: deferred(() => import('@screens/operator/Flags')),
    Users: deferred(() => import('@screens/operator/Users')),
    Terms: deferred(() => import('@screens/settings/Terms')),
    Email: deferred(() => import('@screens/settings/Email')),
    Team: deferred(() => import('@screens/team/Team')),
    Join: deferred(() => import('@screens/team/Join')),
    ScanCard: deferred(() => import('@screens/rating/ScanCard')),
    SpotCard: deferred(() => import('@screens/rating/SpotCard')),
    Call: deferred(() => import('@screens/rating/Call')),
    Settings: deferred(() => import('@screens/settings/Settings')),
    Profile: deferred(() => import('@screens/settings/Profile')),
    Password: deferred(() => import('@screens/settings/Password')),
    Notifications: deferred(() => import('@screens/settings/Notifications')),
    Language: deferred(() => import('@screens/settings/Language')),
    Privacy: deferred(() => import('@screens/settings/Privacy')),
    DeleteAccount: deferred(() => import('@screens/settings/DeleteAccount'))
};

export function named(names: readonly ScreenName[]): [ScreenName, Deferred<never>][] {
    return names.map((name) => [name, screens[name] as Deferred<never>]);
}
