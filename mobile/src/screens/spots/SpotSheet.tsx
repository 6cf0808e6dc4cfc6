import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { failedWith } from '@quietword/client/api/ApiError';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import DeferredQrCode from '@components/images/DeferredQrCode';
import Sheet from '@components/sheets/Sheet';
import Notice from '@components/status/Notice';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { call } from '@util/account/session';
import { space } from '@util/theme';

import PrintForm from './PrintForm';

import type { Place, Spot } from '@quietword/contract';

interface SpotSheetProps {
    place: Place;
    spot: Spot;
    onClose: () => void;
}

const QR_SIZE = 160;

/** One spot's card. Its steps share one dialog, because iOS drops one that opens while another closes. */
export default function SpotSheet({ place, spot: opened, onClose }: SpotSheetProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const [spot, setSpot] = useState(opened);
    const [step, setStep] = useState<'card' | 'print' | 'replace' | 'revoke'>('card');
    const params = { id: spot.id };
    const change = useAction(
        async () => {
            if (step === 'replace') {
                setSpot(await call('replaceSpot', { params, body: { code: spot.code } }));
                return setStep('print');
            }
            await call('deleteSpot', { params }).catch((error: unknown) => {
                // It is gone already, as after a lost reply.
                if (!failedWith(error, 'not_found')) throw error;
            });
            onClose();
        },
        { refreshes: ['listSpots'] }
    );

    function cancel(): void {
        change.reset();
        setStep('card');
    }

    return (
        <Sheet title={formats.spot(spot)} onClose={onClose}>
            {step === 'card' && (
                <>
                    <View style={styles.code}>
                        <DeferredQrCode value={spot.url} size={QR_SIZE} />
                        <UserText variant='caption' tone='muted' selectable centered>
                            {spot.url}
                        </UserText>
                    </View>
                    <Button icon='print-outline' label={t('spots.printOne')} onPress={() => setStep('print')} />
                    <Button kind='outlined' label={t('spots.replace')} onPress={() => setStep('replace')} />
                    <Button kind='outlined' label={t('spots.revoke')} onPress={() => setStep('revoke')} />
                </>
            )}
            {step === 'print' && (
                <>
                    {spot.code !== opened.code && (
                        <Notice kind='good' icon='checkmark-circle' text={t('spots.replaced')} />
                    )}
                    <PrintForm place={place} cards={() => [spot]} />
                </>
            )}
            {(step === 'replace' || step === 'revoke') && (
                <>
                    <Text>{t(`spots.${step}Text`)}</Text>
                    <ErrorText>{change.errorText}</ErrorText>
                    <Button label={t(`spots.${step}`)} isBusy={change.isBusy} onPress={change.run} />
                    <Button kind='plain' label={t('common.cancel')} onPress={cancel} />
                </>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    code: { alignItems: 'center', gap: space.s }
});
