import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';

import { useSession } from '@util/account/session';
import { goBack, goTo } from '@util/navigation/navigate';

import type { ReactElement } from 'react';

interface OtherWaysProps {
    next: string | undefined;
}

export default function OtherWays({ next }: OtherWaysProps): ReactElement {
    const { t } = useTranslation();
    const isGuest = useSession(({ user }) => user !== null);

    return (
        <View>
            <Button kind='plain' label={t('account.useLink')} onPress={() => goTo('RequestLink', { next })} />
            <Button
                kind='plain'
                label={t('settings.privacy')}
                icon='lock-closed-outline'
                onPress={() => goTo('Privacy')}
            />
            {isGuest && <Button kind='plain' label={t('common.back')} onPress={goBack} />}
        </View>
    );
}
