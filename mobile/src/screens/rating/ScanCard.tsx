import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { readCardAddress } from '@quietword/client/rating/cardAddress';
import { useTranslation } from 'react-i18next';

import { useIsInFront } from '@hooks/useIsInFront';

import Button from '@components/controls/Button';
import TextField from '@components/forms/TextField';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Notice from '@components/status/Notice';

import { replaceWith } from '@util/navigation/navigate';

import Scanner from '../rewards/Scanner';
import { useCamera } from '../rewards/useCamera';

export default function ScanCard(): ReactElement {
    const { t } = useTranslation();
    const isInFront = useIsInFront();
    const camera = useCamera();
    const [typed, setTyped] = useState('');
    const [isUnknown, setUnknown] = useState(false);

    const openCamera = useEffectEvent(() => camera.open.run());
    useEffect(() => openCamera(), []);

    function open(address: string): void {
        const card = readCardAddress(address);
        setUnknown(card === null);
        if (card === null) camera.close();
        else if ('code' in card) replaceWith('SpotCard', card);
        else replaceWith('PlaceDetail', card);
    }

    return (
        <Screen title={t('scan.title')}>
            <ScrollBody>
                {isUnknown && <Notice kind='bad' icon='alert-circle' text={t('card.states.unknown.title')} />}
                {camera.state === 'on' && isInFront ? (
                    <Scanner hint={t('scan.aim')} onScan={open} onFail={camera.fail} />
                ) : (
                    <Button
                        icon='qr-code-outline'
                        label={t('redeem.scan')}
                        onPress={camera.open.run}
                        isBusy={camera.open.isBusy}
                    />
                )}
                {camera.state === 'unavailable' && (
                    <Notice kind='waiting' icon='videocam-off-outline' text={t('redeem.noCamera')} />
                )}
                <TextField
                    label={t('scan.address')}
                    value={typed}
                    onChangeText={setTyped}
                    onSubmitEditing={() => open(typed)}
                    inputMode='url'
                    autoCapitalize='none'
                    autoComplete='off'
                    autoCorrect={false}
                    enterKeyHint='go'
                />
                <Button kind='outlined' label={t('rate.next')} onPress={() => open(typed)} />
            </ScrollBody>
        </Screen>
    );
}
