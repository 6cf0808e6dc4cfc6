import { answersAmong, answersOnlyChoice, overlongStep, type RatingDraft } from '@quietword/client/rating/draft';
import { keepFix } from '@quietword/client/rating/keptFix';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import StarPicker from '@components/controls/StarPicker';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import LocationNotice from '@components/status/LocationNotice';
import Notice from '@components/status/Notice';
import Text from '@components/text/Text';

import DiscardButton from './DiscardButton';
import DraftPhoto from './DraftPhoto';
import OpinionFields from './OpinionFields';
import QuestionFields from './QuestionFields';
import StepHeading from './StepHeading';
import SubmitFooter from './SubmitFooter';
import { useOpenFlow } from './useOpenFlow';
import { usePresence } from './usePresence';
import { useRatingDraft } from './useRatingDraft';
import { useSpot } from './useSpot';
import { useStep } from './useStep';
import WhoSees from './WhoSees';
import YesNo from './YesNo';

import type { PlaceDetail } from '@quietword/contract';
import type { ScreenParams } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

interface RateStepProps {
    place: PlaceDetail;
    params: ScreenParams['Rate'];
}

/** The steps go on without a position. Only sending needs one. */
export default function RateStep({ place, params }: RateStepProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const spot = useSpot(params.spotCode);
    const { draft, change, discard } = useRatingDraft(place.id);
    const { step, steps, advance, goToPrevious } = useStep(place, params, draft);
    const presenceAt = usePresence();
    const { kind: sensed } = presenceAt(place, null);
    const questionIds = place.questions.map(({ id }) => id);
    const isOnSite = sensed === 'here' || (sensed === 'poor_accuracy' && draft.fix?.leftAt === undefined);
    const { wasOnSite, askedIds } = useOpenFlow(place.id, isOnSite, questionIds);
    const presence = presenceAt(place, draft.fix, wasOnSite);
    const isFirstOrLast = step === 'score' || step === 'recommend';
    const isBegun = draft.score !== null;

    function finishStep(changes: Partial<RatingDraft> = {}): void {
        change({
            // The guest has now seen the questions as they are, and the answers to no others.
            answers: step === 'questions' ? answersAmong(questionIds, draft.answers) : draft.answers,
            ...changes,
            fix: presence.kind === 'here' ? keepFix(presence.fix, place) : draft.fix
        });
        advance();
    }

    const shown = { ...draft, answers: answersAmong(step === 'questions' ? questionIds : [], draft.answers) };

    return (
        <Screen
            title={place.name}
            subtitle={spot ? formats.spot(spot) : undefined}
            onBack={goToPrevious}
            actions={isBegun && <DiscardButton isIcon onDiscard={discard} />}
        >
            {!isFirstOrLast && presence.kind === 'not_asked' && (
                <Notice banner icon='navigate-outline' text={t('location.reason')} />
            )}
            <ScrollBody>
                <StepHeading steps={steps} step={step} />
                {step === 'score' && (presence.kind === 'here' || isBegun) && (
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
                            answers={shown.answers}
                            onChange={(answers) =>
                                (answersOnlyChoice(place.questions, answers) ? finishStep : change)({ answers })
                            }
                        />
                    </>
                )}
                {step === 'opinion' && (
                    <OpinionFields
                        opinion={draft}
                        setting={{ placeKind: place.kind, spotKind: spot?.kind }}
                        onChange={change}
                    >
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
                {isFirstOrLast && presence.kind !== 'here' && <LocationNotice obstacle={presence} isForRating />}
                {isFirstOrLast && <WhoSees />}
            </ScrollBody>
            {step === 'recommend' && (
                <SubmitFooter
                    place={place}
                    draft={draft}
                    presence={presence}
                    spotCode={params.spotCode}
                    askedIds={askedIds}
                />
            )}
            {step !== 'recommend' && isBegun && (
                <Footer>
                    <Button
                        label={t('rate.next')}
                        disabled={overlongStep(shown) === step}
                        onPress={() => finishStep()}
                    />
                </Footer>
            )}
        </Screen>
    );
}
