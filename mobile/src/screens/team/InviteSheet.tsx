import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import QrCode from '@components/images/DeferredQrCode';
import Sheet from '@components/sheets/Sheet';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { shareLink } from '@util/device/shareLink';
import { space } from '@util/theme';

interface InviteSheetProps {
    url: string;
    onClose: () => void;
}

const QR_SIZE = 220;

export default function InviteSheet({ url, onClose }: InviteSheetProps): ReactElement {
    const { t } = useTranslation();
    const [isCopied, setCopied] = useState(false);
    const share = useAction(async () => setCopied((await shareLink(url)) === 'copied'));
    const button = (
        <Button
            icon={isCopied ? 'checkmark' : 'share-outline'}
            label={t(isCopied ? 'team.copied' : 'team.sendLink')}
            onPress={share.run}
        />
    );

    return (
        <Sheet title={t('team.invite')} onClose={onClose} footer={button}>
            <Text>{t('team.inviteHint')}</Text>
            <View style={styles.code}>
                <QrCode value={url} size={QR_SIZE} />
            </View>
            <UserText variant='caption' tone='muted' selectable>
                {url}
            </UserText>
            <ErrorText>{share.errorText}</ErrorText>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    code: { alignItems: 'center', justifyContent: 'center', minHeight: QR_SIZE + 2 * space.s }
});
