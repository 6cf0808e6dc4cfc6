import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';

import Button from '@components/Button';
import ErrorText from '@components/ErrorText';
import Footer from '@components/Footer';
import LocationNotice from '@components/LocationNotice';
import Notice from '@components/Notice';
import Screen from '@components/Screen';
import ScrollBody from '@components/ScrollBody';
import StarPicker from '@components/StarPicker';
import Text from '@components/Text';

import { goBack } from '@util/navigation/navigate';
import { overlongStep, stepsOf } from '@util/rating/draft';

import OpinionFields from './OpinionFields';
import PhotoField from './PhotoField';
import QuestionFields from './QuestionFields';
import StepHeading from './StepHeading';
import { usePresence } from './usePresence';
import { useRatingDraft } from './useRatingDraft';
import { useSubmitRating } from './useSubmitRating';
import YesNo from './YesNo';

import type { PlaceDetail } from '@quietword/contract';
import type { ReactElement } from 'react';

interface RateStepsProps {
    place: PlaceDetail;
}

export default function RateSteps({ place }: RateStepsProps): ReactElement {
    const { t } = useTranslation();
    const { user } = useAccount();
    const { draft, change } = useRatingDraft(place.id);
    const submit = useSubmitRating(place);
    const presence = usePresence()(place, draft.fix);
    const fix = presence.kind === 'here' ? presence.fix : null;

    const steps = stepsOf(place.questions);
    const step = steps.includes(draft.step) ? draft.step : 'opinion';
    const previous = steps[steps.indexOf(step) - 1];
    const onward = { step: steps[steps.indexOf(step) + 1] ?? step, fix: fix ?? draft.fix };
    const needsFix = step === 'score' || step === 'recommend';

    return (
        <Screen title={place.name} onBack={previous ? () => change({ step: previous }) : goBack}>
            <ScrollBody key={step}>
                <StepHeading steps={steps} step={step} />
                {step === 'score' && fix && (
                    <StarPicker
                        label={t('rate.score')}
                        size={46}
                        value={draft.score}
                        onChange={(score) => change({ score, ...onward })}
                    />
                )}
                {step === 'questions' && (
                    <>
                        <Text tone='muted'>{t('rate.optional')}</Text>
                        <QuestionFields questions={place.questions} answers={draft.answers} onChange={change} />
                    </>
                )}
                {step === 'opinion' && (
                    <>
                        <OpinionFields opinion={draft} onChange={change} />
                        <PhotoField uri={draft.photoUri} onChange={change} />
                    </>
                )}
                {step === 'recommend' && (
                    <>
                        <YesNo
                            isVerdict
                            label={t('rate.recommend')}
                            value={draft.recommend}
                            onChange={(recommend) => change({ recommend })}
                        />
                        <Notice icon='lock-closed-outline' text={t('rate.whoSees', { name: user.displayName })} />
                    </>
                )}
                {needsFix && presence.kind !== 'here' && <LocationNotice obstacle={presence} />}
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
            {!needsFix && (
                <Footer>
                    <Button
                        label={t('rate.next')}
                        disabled={overlongStep(draft) === step}
                        onPress={() => change(onward)}
                    />
                </Footer>
            )}
        </Screen>
    );
}
