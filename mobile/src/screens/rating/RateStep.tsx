import { type ReactElement, useState } from 'react';

import { answersOnlyChoice, overlongStep, type RatingDraft } from '@quietword/client/rating/draft';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';

import Button from '@components/controls/Button';
import IconButton from '@components/controls/IconButton';
import StarPicker from '@components/controls/StarPicker';
import ErrorText from '@components/forms/ErrorText';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import LocationNotice from '@components/status/LocationNotice';
import Notice from '@components/status/Notice';
import Text from '@components/text/Text';

import DiscardSheet from './DiscardSheet';
import DraftPhoto from './DraftPhoto';
import OpinionFields from './OpinionFields';
import QuestionFields from './QuestionFields';
import StepHeading from './StepHeading';
import { usePresence } from './usePresence';
import { useRatingDraft } from './useRatingDraft';
import { useStep } from './useStep';
import { useSubmitRating } from './useSubmitRating';
import YesNo from './YesNo';

import type { PlaceDetail } from '@quietword/contract';

interface RateStepProps {
    place: PlaceDetail;
    /** As the address names it. */
    wanted: string | undefined;
}

export default function RateStep({ place, wanted }: RateStepProps): ReactElement {
    const { t } = useTranslation();
    const { user } = useAccount();
    const { draft, change, discard } = useRatingDraft(place.id);
    const { step, steps, advance, goToPrevious } = useStep(place, wanted, draft.score);
    const submit = useSubmitRating(place);
    const presence = usePresence()(place, draft.fix);
    const fix = presence.kind === 'here' ? presence.fix : null;
    const isFirstOrLast = step === 'score' || step === 'recommend';
    const [isDiscarding, setDiscarding] = useState(false);

    function finishStep(changes: Partial<RatingDraft> = {}): void {
        change({ ...changes, fix: fix ?? draft.fix });
        advance();
    }

    const discardButton = draft.score !== null && (
        <IconButton icon='trash-outline' tone='muted' label={t('thanks.discard')} onPress={() => setDiscarding(true)} />
    );

    return (
        <Screen title={place.name} onBack={goToPrevious} actions={discardButton}>
            <ScrollBody>
                <StepHeading steps={steps} step={step} />
                {step === 'score' && fix && (
                    <StarPicker
                        isOverall
                        label={t('rate.score')}
                        value={draft.score}
                        onChange={(score) => finishStep({ score })}
                    />
                )}
                {step === 'questions' && (
                    <>
                        <Text tone='muted'>{t('rate.optional')}</Text>
                        <QuestionFields
                            questions={place.questions}
                            answers={draft.answers}
                            onChange={(answers) =>
                                (answersOnlyChoice(place.questions, answers) ? finishStep : change)({ answers })
                            }
                        />
                    </>
                )}
                {step === 'opinion' && (
                    <OpinionFields opinion={draft} onChange={change}>
                        <DraftPhoto placeId={place.id} />
                    </OpinionFields>
                )}
                {step === 'recommend' && (
                    <YesNo
                        isVerdict
                        label={t('rate.recommend')}
                        value={draft.recommend}
                        onChange={(recommend) => change({ recommend })}
                    />
                )}
                {isFirstOrLast && presence.kind !== 'here' && <LocationNotice obstacle={presence} />}
                {isFirstOrLast && (
                    <Notice icon='lock-closed-outline' text={t('rate.whoSees', { name: user.displayName })} />
                )}
            </ScrollBody>
            {step === 'recommend' && (
                <Footer>
                    <ErrorText>{submit.errorText}</ErrorText>
                    <Button
                        label={t('rate.submit')}
                        disabled={!fix || draft.recommend === null}
                        isBusy={submit.isBusy}
                        onPress={() => fix && submit.run(fix)}
                    />
                </Footer>
            )}
            {step !== 'recommend' && draft.score !== null && (
                <Footer>
                    <Button
                        label={t('rate.next')}
                        disabled={overlongStep(draft) === step || (isFirstOrLast && !fix)}
                        onPress={finishStep}
                    />
                </Footer>
            )}
            {isDiscarding && <DiscardSheet onDiscard={discard} onClose={() => setDiscarding(false)} />}
        </Screen>
    );
}
