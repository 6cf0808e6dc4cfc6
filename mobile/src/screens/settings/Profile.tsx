import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import NameField from '@components/forms/NameField';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Text from '@components/text/Text';

import { call, keepUser } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';
import { showToast } from '@util/toast';

export default function Profile(): ReactElement {
    const { t } = useTranslation();
    const { user } = useAccount();
    const [displayName = user.displayName, setDisplayName] = useState<string>();
    const save = useAction(
        async () => {
            await keepUser(await call('changeMe', { body: { displayName } }));
            setDisplayName(undefined);
            showToast(t('common.saved'));
            goTo('Settings');
        },
        { fields: ['displayName'] }
    );

    return (
        <Screen title={t('settings.profile')}>
            <ScrollBody>
                <NameField
                    value={displayName}
                    onChangeText={setDisplayName}
                    {...save.field('displayName')}
                    enterKeyHint='done'
                    onSubmitEditing={() => save.run()}
                />
                {displayName !== user.displayName && (
                    <Text variant='label' tone='waiting'>
                        {t('settings.notSaved')}
                    </Text>
                )}
                <ErrorText>{save.errorText}</ErrorText>
                <Button label={t('common.save')} onPress={save.run} isBusy={save.isBusy} />
            </ScrollBody>
        </Screen>
    );
}
