import { useState } from 'react';

import { type Step, stepsOf, stepToShow } from '@quietword/client/rating/draft';
import { useNavigation } from '@react-navigation/native';

import { goBack, push, replaceWith } from '@util/navigation/navigate';

import type { PlaceDetail } from '@quietword/contract';

interface StepControls {
    step: Step;
    steps: Step[];
    advance: () => void;
    goToPrevious: () => void;
}

export function useStep(place: PlaceDetail, wanted: string | undefined, score: number | null): StepControls {
    const navigation = useNavigation();
    // Questions that arrive late must not take the screen from under a typing thumb.
    const [step] = useState(stepToShow(wanted, place.questions.length > 0, score));
    const steps = stepsOf(place.questions.length > 0 || step === 'questions');
    const index = steps.indexOf(step);

    return {
        step,
        steps,
        advance: () => push('Rate', { placeId: place.id, step: steps[index + 1] }),
        goToPrevious() {
            // After a reload, the earlier steps aren't beneath this one. Nearby's card stands for the first.
            const isAlone = navigation.getState()?.routes.at(-2)?.name !== 'Rate';
            if (isAlone && index > 1) replaceWith('Rate', { placeId: place.id, step: steps[index - 1] });
            else goBack();
        }
    };
}
