import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import Notice from '@components/status/Notice';

import { useThreadAction } from './useThreadAction';

import type { ReactElement } from 'react';

interface BlockedProps {
    feedbackId: string;
    isBlocker: boolean;
}

/** Takes the composer's place. */
export default function Blocked({ feedbackId, isBlocker }: BlockedProps): ReactElement {
    const { t } = useTranslation();
    const change = useThreadAction(feedbackId);

    return (
        <Notice banner icon='ban-outline' text={t('common.errors.blocked')}>
            {isBlocker && (
                <Button
                    kind='outlined'
                    label={t('thread.unblock')}
                    isBusy={change.isBusy}
                    onPress={() => change.run('unblock')}
                />
            )}
        </Notice>
    );
}
