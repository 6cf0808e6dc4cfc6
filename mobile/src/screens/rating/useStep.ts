import { useState } from 'react';

import { type RatingDraft, type Step, stepsOf, stepToShow } from '@quietword/client/rating/draft';

import { useAfter } from '@hooks/useAfter';

import { goBack, push, replaceWith, screenBeneath } from '@util/navigation/navigate';

import type { PlaceDetail } from '@quietword/contract';
import type { ScreenParams } from '@util/navigation/screenMap';

interface StepControls {
    step: Step;
    steps: Step[];
    advance: () => void;
    goToPrevious: () => void;
}

/** For this long, questions that the device didn't know of can still take the place of the step after them. */
const LATE_QUESTIONS_MS = 2000;

export function useStep(
    place: PlaceDetail,
    params: ScreenParams['Rate'],
    draft: Omit<RatingDraft, 'clientId'>
): StepControls {
    const due = stepToShow(params.step, place.questions.length > 0, draft.score);
    const [step, setStep] = useState(due);
    const [draftOnArrival] = useState(draft);
    // Questions that arrive later must not take the screen from under a typing thumb.
    const isUntouched = !useAfter(LATE_QUESTIONS_MS) && draft === draftOnArrival;
    if (due === 'questions' && step === 'opinion' && isUntouched) setStep(due);

    const steps = stepsOf(place.questions.length > 0 || step === 'questions');
    const index = steps.indexOf(step);

    return {
        step,
        steps,
        advance: () => push('Rate', { ...params, step: steps[index + 1] }),
        goToPrevious() {
            // After a reload, the earlier steps aren't beneath this one. Nearby's card stands for the first.
            if (screenBeneath() !== 'Rate' && index > 1) replaceWith('Rate', { ...params, step: steps[index - 1] });
            else goBack();
        }
    };
}
