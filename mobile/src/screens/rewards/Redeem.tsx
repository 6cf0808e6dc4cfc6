import { type ReactElement, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { Camera } from 'expo-camera';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/Button';
import Notice from '@components/Notice';
import Screen from '@components/Screen';
import ScrollBody from '@components/ScrollBody';
import TextField from '@components/TextField';

import { call } from '@util/account/session';
import { prepareScanner } from '@util/rewards/prepareScanner';

import RedeemResult from './RedeemResult';
import Scanner from './Scanner';

import type { Reward } from '@quietword/contract';

export default function Redeem(): ReactElement {
    const { t } = useTranslation();
    const isFocused = useIsFocused();
    const [camera, setCamera] = useState<'off' | 'on' | 'unavailable'>('off');
    const [code, setCode] = useState('');
    const [redeemed, setRedeemed] = useState<Reward>();
    const redeem = useAction(
        async (text: string) => setRedeemed(await call('redeemReward', { body: { code: text } })),
        { fields: ['code'] }
    );
    const openCamera = useAction(
        async () => {
            const [{ granted }] = await Promise.all([Camera.requestCameraPermissionsAsync(), prepareScanner()]);
            redeem.reset();
            setCamera(granted ? 'on' : 'unavailable');
        },
        { toastsErrors: true }
    );
    const isScanning = camera === 'on' && isFocused && !redeem.isBusy && !redeem.error && !redeemed;

    function scanned(text: string): void {
        setCode(text);
        redeem.run(text);
    }

    function next(): void {
        setCode('');
        setRedeemed(undefined);
        redeem.reset();
    }

    return (
        <Screen isRoot title={t('common.tabs.redeem')}>
            <ScrollBody>
                <RedeemResult reward={redeemed} error={redeem.errorText === null ? null : redeem.error} />
                {redeemed ? (
                    <Button label={t('redeem.next')} onPress={next} />
                ) : (
                    <>
                        {isScanning ? (
                            <Scanner onScan={scanned} onFail={() => setCamera('unavailable')} />
                        ) : (
                            <Button
                                icon='qr-code-outline'
                                label={t('redeem.scan')}
                                onPress={openCamera.run}
                                isBusy={openCamera.isBusy}
                                disabled={redeem.isBusy}
                            />
                        )}
                        {camera === 'unavailable' && (
                            <Notice kind='waiting' icon='videocam-off-outline' text={t('redeem.noCamera')} />
                        )}
                        <TextField
                            label={t('redeem.code')}
                            value={code}
                            onChangeText={setCode}
                            onSubmitEditing={() => redeem.run(code)}
                            error={redeem.fieldError('code')}
                            autoCapitalize='characters'
                            autoComplete='off'
                            autoCorrect={false}
                            enterKeyHint='done'
                        />
                        <Button
                            kind='outlined'
                            label={t('redeem.submit')}
                            onPress={() => redeem.run(code)}
                            isBusy={redeem.isBusy}
                        />
                    </>
                )}
            </ScrollBody>
        </Screen>
    );
}
