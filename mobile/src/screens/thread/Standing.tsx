import { useTranslation } from 'react-i18next';

import StateTag from '@components/status/StateTag';
import Tag from '@components/status/Tag';

import type { Feedback } from '@quietword/contract';
import type { ReactElement } from 'react';

interface StandingProps {
    feedback: Feedback;
}

/** For a `Line`: the state, and whether it is handled or who has it. */
export default function Standing({ feedback: { state, handledAt, takenBy } }: StandingProps): ReactElement {
    const { t } = useTranslation();
    const isOpen = state !== 'resolved';

    return (
        <>
            <StateTag state={state} />
            {isOpen && handledAt !== null && <Tag icon='checkmark' tone='resolved' label={t('thread.handled')} />}
            {isOpen && handledAt === null && takenBy && (
                <Tag icon='person-outline' tone='text' label={t('thread.lines.taken', { name: takenBy.displayName })} />
            )}
        </>
    );
}
