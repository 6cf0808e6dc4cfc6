import { StyleSheet } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';

import Button from '@components/controls/Button';
import Line from '@components/layout/Line';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import Bubble from './Bubble';

import type { OutgoingMessage, Queued } from '@quietword/client/outbox/items';
import type { ReactElement } from 'react';

interface UnsentMessageProps {
    item: Queued<OutgoingMessage>;
}

export default function UnsentMessage({ item: { clientId, message, failure } }: UnsentMessageProps): ReactElement {
    const { t } = useTranslation();
    const { outbox } = useAccount().conversations;
    const footer = failure ? (
        <>
            <Line style={styles.line}>
                <Tag icon='alert-circle' tone='deepAccent' label={t('thread.failed')} />
                <Text variant='caption'>{t(`common.errors.${failure.code}`)}</Text>
            </Line>
            <Line style={styles.line}>
                <Button kind='plain' label={t('common.delete')} onPress={() => void outbox.remove(clientId)} />
                <Button kind='plain' label={t('common.retry')} onPress={() => void outbox.retry(clientId)} />
            </Line>
        </>
    ) : (
        <Tag icon='time-outline' label={t('thread.waiting')} />
    );

    return (
        <Bubble isOwn sender={t('thread.you')} footer={footer}>
            <UserText selectable>{message.text}</UserText>
        </Bubble>
    );
}

const styles = StyleSheet.create({
    line: { maxWidth: '100%', justifyContent: 'flex-end' }
});
