import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useIsInFront } from '@hooks/useIsInFront';

import Button from '@components/controls/Button';
import TextField from '@components/forms/TextField';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Notice from '@components/status/Notice';

import { call } from '@util/account/session';

import RedeemResult from './RedeemResult';
import Redemptions from './Redemptions';
import Scanner from './Scanner';
import { useCamera } from './useCamera';

import type { Reward } from '@quietword/contract';

export default function Redeem(): ReactElement {
    const { t } = useTranslation();
    const isInFront = useIsInFront();
    const camera = useCamera();
    const [code, setCode] = useState('');
    const [redeemed, setRedeemed] = useState<Reward>();
    const redeem = useAction(
        async (text: string) => {
            setRedeemed(await call('redeemReward', { body: { code: text } }));
            setCode('');
        },
        { fields: ['code'], refreshes: ['listRedemptions'] }
    );

    function openCamera(): void {
        type('');
        camera.open.run();
    }

    function type(text: string): void {
        setCode(text);
        setRedeemed(undefined);
        if (redeem.error) redeem.reset();
    }

    // One code for each tap: a second one in view must not be spent by itself.
    function submit(text: string): void {
        camera.close();
        setCode(text);
        redeem.run(text);
    }

    return (
        <Screen isRoot title={t('common.tabs.redeem')}>
            <ScrollBody>
                {(redeemed || redeem.errorText !== null) && <RedeemResult redeemed={redeemed} error={redeem.error} />}
                {camera.state === 'on' && isInFront ? (
                    <>
                        <Scanner hint={t('redeem.aim')} onScan={submit} onFail={camera.fail} />
                        <Button kind='plain' label={t('common.cancel')} onPress={camera.close} />
                    </>
                ) : (
                    <Button
                        icon='qr-code-outline'
                        label={t('redeem.scan')}
                        onPress={openCamera}
                        isBusy={camera.open.isBusy}
                        disabled={redeem.isBusy}
                    />
                )}
                {camera.state === 'unavailable' && (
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
                <Redemptions />
            </ScrollBody>
        </Screen>
    );
}
