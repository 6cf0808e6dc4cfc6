import { type ReactElement, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { Camera } from 'expo-camera';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import TextField from '@components/forms/TextField';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Notice from '@components/status/Notice';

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
        async (text: string) => {
            setRedeemed(await call('redeemReward', { body: { code: text } }));
            setCode('');
        },
        { fields: ['code'] }
    );
    const openCamera = useAction(
        async () => {
            const [{ granted }] = await Promise.all([Camera.requestCameraPermissionsAsync(), prepareScanner()]);
            type('');
            setCamera(granted ? 'on' : 'unavailable');
        },
        { toastsErrors: true }
    );

    function type(text: string): void {
        setCode(text);
        setRedeemed(undefined);
        if (redeem.error) redeem.reset();
    }

    // One code for each tap: a second one in view must not be spent by itself.
    function submit(text: string): void {
        if (camera === 'on') setCamera('off');
        setCode(text);
        redeem.run(text);
    }

    return (
        <Screen isRoot title={t('common.tabs.redeem')}>
            <ScrollBody>
                {(redeemed || redeem.errorText !== null) && <RedeemResult redeemed={redeemed} error={redeem.error} />}
                {camera === 'on' && isFocused ? (
                    <>
                        <Scanner onScan={submit} onFail={() => setCamera('unavailable')} />
                        <Button kind='plain' label={t('common.cancel')} onPress={() => setCamera('off')} />
                    </>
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
                    onChangeText={type}
                    onSubmitEditing={() => submit(code)}
                    {...redeem.field('code')}
                    autoCapitalize='characters'
                    autoComplete='off'
                    autoCorrect={false}
                    enterKeyHint='done'
                />
                <Button
                    kind='outlined'
                    label={t('redeem.submit')}
                    onPress={() => submit(code)}
                    isBusy={redeem.isBusy}
                />
            </ScrollBody>
        </Screen>
    );
}
