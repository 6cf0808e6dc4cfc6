import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';

import Notice from '@components/status/Notice';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import type { ReactElement } from 'react';

interface SuspendedProps {
    reason: string | null | undefined;
}

/** Why somebody is shut out, and whom to ask about it. */
export default function Suspended({ reason }: SuspendedProps): ReactElement {
    const { t } = useTranslation();
    const contact = useApi('getSite', {}).data?.operatorContact;

    return (
        <Notice kind='bad' icon='ban-outline' text={t('common.errors.suspended')}>
            {!!reason && <UserText>{reason}</UserText>}
            {!!contact && (
                <Text variant='label' selectable>
                    {t('account.contact', { contact })}
                </Text>
            )}
        </Notice>
    );
}
