import { View } from 'react-native';

import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';

import type { ReactElement } from 'react';

interface QrCodeProps {
    value: string;
    size: number;
}

export default function QrCode({ value, size }: QrCodeProps): ReactElement {
    const { t } = useTranslation();

    return (
        <View accessible role='img' aria-label={t('wallet.qrCode')} style={{ width: size, height: size }}>
            <QRCode value={value} size={size} />
        </View>
    );
}
