import { allowsCall } from '@quietword/client/location/presence';
import { overlongStep } from '@quietword/client/rating/draft';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';
import { usePhrase } from '@hooks/usePhrase';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import LocationNotice from '@components/status/LocationNotice';
import Text from '@components/text/Text';

import TermsLine from '../account/TermsLine';
import DraftPhoto from './DraftPhoto';
import OpenCard from './OpenCard';
import PhraseFields from './PhraseFields';
import { usePresence } from './usePresence';
import { useRatingDraft } from './useRatingDraft';
import { useSubmit } from './useSubmit';
import WhoSees from './WhoSees';
import WordsField from './WordsField';

import type { Card, Place } from '@quietword/contract';
import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

interface CallFormProps {
    place: Place;
    spot: Card['spot'];
    spotCode: string;
}

const SEND_SOMEONE = 'guest.sendSomeone';

/** Asks for somebody to come, with no score and no position. It shares its words with the place's rating. */
export default function Call({ route }: ScreenProps<'Call'>): ReactElement {
    const { spotCode } = route.params;
    const { t } = useTranslation();

    return (
        <OpenCard query={{ code: spotCode }} title={t('card.sendSomeone')}>
            {(place, spot) => <CallForm place={place} spot={spot} spotCode={spotCode} />}
        </OpenCard>
    );
}

function CallForm({ place, spot, spotCode }: CallFormProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const phrase = usePhrase();
    const { draft, change } = useRatingDraft(place.id);
    const { call } = useSubmit(place);
    // Nobody is asked for a position here, but one that is known to be far away stops the call.
    const presence = usePresence()(place, draft.fix);
    const isAllowed = allowsCall(presence);
    const { text, phraseKeys } = draft;

    return (
        <Screen title={place.name} subtitle={spot ? formats.spot(spot) : undefined}>
            <ScrollBody>
                <Text role='heading' aria-level={2} variant='title'>
                    {phrase(SEND_SOMEONE)}
                </Text>
                {!isAllowed && presence.kind !== 'here' && <LocationNotice obstacle={presence} />}
                <PhraseFields
                    setting={{ placeKind: place.kind, spotKind: spot?.kind }}
                    isPleased={false}
                    phraseKeys={phraseKeys}
                    onChange={(chosen) => change({ phraseKeys: chosen })}
                />
                <WordsField text={text} onChange={(typed) => change({ text: typed })}>
                    <DraftPhoto placeId={place.id} callFrom={spotCode} />
                </WordsField>
                <WhoSees />
            </ScrollBody>
            <Footer>
                <TermsLine />
                <ErrorText>{call.errorText}</ErrorText>
                <Button
                    label={t('common.send')}
                    disabled={!isAllowed || overlongStep({ ...draft, answers: {} }) !== null}
                    isBusy={call.isBusy}
                    onPress={() =>
                        call.run({ spotCode, text, phraseKeys: phraseKeys.length > 0 ? phraseKeys : [SEND_SOMEONE] })
                    }
                />
            </Footer>
        </Screen>
    );
}
