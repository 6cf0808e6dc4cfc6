import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import NameField from '@components/forms/NameField';

import { roleHeadingFor } from '@util/account/arrival';
import { call, keepUser, signOut, useSession } from '@util/account/session';

import RolePicker, { type ChosenRole } from './RolePicker';
import TermsLine from './TermsLine';
import Welcome from './Welcome';

export default function ChooseRole(): ReactElement {
    const { t } = useTranslation();
    const knownRole = useSession(({ landingPath }) => roleHeadingFor(landingPath));
    const [role, setRole] = useState<ChosenRole>(knownRole ?? 'consumer');
    // The server's stand-in name is part of the e-mail address, which a manager must not see.
    const [displayName, setDisplayName] = useState('');
    const choose = useAction(async () => keepUser(await call('changeMe', { body: { role, displayName } })), {
        fields: ['displayName']
    });
    const leave = useAction(() => signOut(), { toastsErrors: true });

    return (
        <Welcome title={t('account.welcome')} intro={knownRole ? undefined : t('account.roleQuestion')}>
            {!knownRole && <RolePicker value={role} onChange={setRole} />}
            <NameField
                value={displayName}
                onChangeText={setDisplayName}
                {...choose.field('displayName')}
                enterKeyHint='go'
                onSubmitEditing={() => choose.run()}
            />
            <ErrorText>{choose.errorText}</ErrorText>
            <Button label={t('account.continue')} onPress={choose.run} isBusy={choose.isBusy} />
            <TermsLine />
            <Button kind='plain' label={t('settings.signOut')} onPress={leave.run} isBusy={leave.isBusy} />
        </Welcome>
    );
}
