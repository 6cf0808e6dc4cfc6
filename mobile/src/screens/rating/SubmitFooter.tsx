import { allowsCall, type Presence } from '@quietword/client/location/presence';
import { answersAmong, overlongStep, type RatingDraft } from '@quietword/client/rating/draft';
import { fitsCharacters, type Place, textLimits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAfter } from '@hooks/useAfter';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Footer from '@components/layout/Footer';
import Text from '@components/text/Text';

import { problemText } from '@util/language/errorTexts';

import TermsLine from '../account/TermsLine';
import { useSubmit } from './useSubmit';
import { useWords } from './useWords';

import type { ReactElement } from 'react';

interface SubmitFooterProps {
    place: Place;
    draft: Omit<RatingDraft, 'clientId'>;
    presence: Presence;
    spotCode: string | undefined;
    askedIds: string[];
}

/** A position that is on its way gets this long before a call is offered in its place. */
const PATIENCE_MS = 3000;

/** Sends the rating or, from a spot's card and with no usable position, the same words as a call. */
export default function SubmitFooter({ place, draft, presence, spotCode, askedIds }: SubmitFooterProps): ReactElement {
    const { t } = useTranslation();
    const submit = useSubmit(place);
    const { wordsOf, verdictOf } = useWords();
    const hasWaited = useAfter(PATIENCE_MS);
    const answers = answersAmong(askedIds, draft.answers);
    const overlong = overlongStep({ ...draft, answers });
    const limit = overlong === 'questions' ? textLimits.answer : textLimits.feedback;
    const isSettling = !hasWaited && (presence.kind === 'locating' || presence.kind === 'not_asked');
    const offersCall = spotCode !== undefined && presence.kind !== 'here' && allowsCall(presence) && !isSettling;

    function sendCall(code: string): void {
        const { phraseKeys } = draft;
        const typed = wordsOf({ answers, text: draft.text });
        const text = fitsCharacters(typed, textLimits.feedback) ? typed : draft.text;
        submit.call.run({ spotCode: code, phraseKeys, text: text || (phraseKeys.length > 0 ? '' : verdictOf(draft)) });
    }

    return (
        <Footer>
            <TermsLine />
            <ErrorText>
                {overlong
                    ? problemText({ field: '', reason: 'too_long', limit })
                    : (submit.rating.errorText ?? submit.call.errorText)}
            </ErrorText>
            {offersCall ? (
                <>
                    <Text variant='label' centered>
                        {t('call.instead')}
                    </Text>
                    <Button
                        label={t('call.sendInstead')}
                        disabled={overlong !== null}
                        isBusy={submit.call.isBusy}
                        onPress={() => sendCall(spotCode)}
                    />
                </>
            ) : (
                <Button
                    label={t('rate.submit')}
                    disabled={presence.kind !== 'here' || draft.recommend === null || overlong !== null}
                    isBusy={submit.rating.isBusy}
                    onPress={() =>
                        presence.kind === 'here' && submit.rating.run({ fix: presence.fix, spotCode, askedIds })
                    }
                />
            )}
        </Footer>
    );
}
