import { useTranslation } from 'react-i18next';

import Tag from './Tag';

import type { FeedbackState } from '@quietword/contract';
import type { ReactElement } from 'react';

interface StateTagProps {
    state: FeedbackState;
}

const LOOKS = {
    new: { icon: 'ellipse', tone: 'text' },
    seen: { icon: 'eye-outline', tone: 'muted' },
    in_conversation: { icon: 'chatbubbles-outline', tone: 'muted' },
    resolved: { icon: 'checkmark-circle', tone: 'resolved' }
} as const;

export default function StateTag({ state }: StateTagProps): ReactElement {
    const { t } = useTranslation();

    return <Tag {...LOOKS[state]} label={t(`common.feedbackStates.${state}`)} />;
}
