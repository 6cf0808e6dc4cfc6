import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import Line from '@components/layout/Line';
import FlagSheet from '@components/sheets/FlagSheet';
import Text from '@components/text/Text';

import { space } from '@util/theme';

import { useThreadAction } from './useThreadAction';

import type { Feedback, Side } from '@quietword/contract';

interface ThreadMenuProps {
    feedback: Feedback;
    side: Side;
    onClose: () => void;
}

/** It unfolds in the page, because iOS drops a dialog that opens while another closes. */
export default function ThreadMenu({ feedback, side, onClose }: ThreadMenuProps): ReactElement {
    const { t } = useTranslation();
    const [isReporting, setReporting] = useState(false);
    const change = useThreadAction(feedback.id);
    const blocking = (side === 'business' ? feedback.blockedByOwner : feedback.blockedByConsumer) ? 'unblock' : 'block';

    function toggleBlock(): void {
        change.run(blocking);
        onClose();
    }

    return (
        <View style={styles.menu}>
            <Line>
                <Button
                    kind='outlined'
                    icon='flag-outline'
                    label={t('thread.report')}
                    onPress={() => setReporting(true)}
                />
                <Button kind='outlined' icon='ban-outline' label={t(`thread.${blocking}`)} onPress={toggleBlock} />
            </Line>
            <Text variant='caption' tone='muted'>
                {t('thread.blockHint')}
            </Text>
            {isReporting && (
                <FlagSheet title={t('thread.report')} route='flagThread' id={feedback.id} onClose={onClose} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    menu: { gap: space.xs, paddingHorizontal: space.m, paddingBottom: space.s }
});
