import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import IconButton from '@components/controls/IconButton';
import FlagSheet from '@components/sheets/FlagSheet';
import Sheet from '@components/sheets/Sheet';
import Text from '@components/text/Text';

import GrantSheet from './GrantSheet';
import { useThreadAction } from './useThreadAction';

import type { Feedback } from '@quietword/contract';

interface ThreadMenuProps {
    feedback: Feedback;
    forOwner: boolean;
}

export default function ThreadMenu({ feedback, forOwner }: ThreadMenuProps): ReactElement {
    const { t } = useTranslation();
    const [sheet, setSheet] = useState<'menu' | 'grant' | 'flag' | null>(null);
    const change = useThreadAction(feedback.id);
    const blocking = (forOwner ? feedback.blockedByOwner : feedback.blockedByConsumer) ? 'unblock' : 'block';
    const close = (): void => setSheet(null);

    function toggleBlock(): void {
        change.run(blocking);
        close();
    }

    return (
        <>
            {forOwner && <IconButton icon='gift-outline' label={t('thread.grant')} onPress={() => setSheet('grant')} />}
            <IconButton icon='ellipsis-horizontal' label={t('thread.more')} onPress={() => setSheet('menu')} />
            {sheet === 'menu' && (
                <Sheet title={t('thread.more')} onClose={close}>
                    <Button
                        kind='outlined'
                        icon='flag-outline'
                        label={t('thread.report')}
                        onPress={() => setSheet('flag')}
                    />
                    <Button kind='outlined' icon='ban-outline' label={t(`thread.${blocking}`)} onPress={toggleBlock} />
                    <Text variant='caption' tone='muted'>
                        {t('thread.blockHint')}
                    </Text>
                </Sheet>
            )}
            {sheet === 'grant' && <GrantSheet feedback={feedback} onClose={close} />}
            {sheet === 'flag' && (
                <FlagSheet title={t('thread.report')} route='flagThread' id={feedback.id} onClose={close} />
            )}
        </>
    );
}
