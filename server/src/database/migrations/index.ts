import accounts from './001-accounts';
import photos from './002-photos';
import places from './003-places';
import geocoding from './004-geocoding';
import feedback from './005-feedback';
import rewards from './006-rewards';
import reports from './007-reports';
import moderation from './008-moderation';
import notices from './009-notices';
import loop from './010-loop';
import outcomes from './011-outcomes';
import reading from './012-reading';
import leanerRating from './013-leaner-rating';
import placeWords from './014-place-words';
import clientIds from './015-client-ids';
import japaneseHyphens from './016-japanese-hyphens';
import routines from './017-routines';
import guests from './018-guests';
import closedPlaces from './019-closed-places';
import spotsAndTeams from './020-spots-and-teams';
import claims from './021-claims';
import jobs from './022-jobs';
import abuse from './023-abuse';
import translations from './024-translations';

export const migrations: Record<string, string> = {
    '001-accounts': accounts,
    '002-photos': photos,
    '003-places': places,
    '004-geocoding': geocoding,
    '005-feedback': feedback,
    '006-rewards': rewards,
    '007-reports': reports,
    '008-moderation': moderation,
    '009-notices': notices,
    '010-loop': loop,
    '011-outcomes': outcomes,
    '012-reading': reading,
    '013-leaner-rating': leanerRating,
    '014-place-words': placeWords,
    '015-client-ids': clientIds,
    '016-japanese-hyphens': japaneseHyphens,
    '017-routines': routines,
    '018-guests': guests,
    '019-closed-places': closedPlaces,
    '020-spots-and-teams': spotsAndTeams,
    '021-claims': claims,
    '022-jobs': jobs,
    '023-abuse': abuse,
    '024-translations': translations
};
