import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';

import Button from '@components/controls/Button';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Pending from '@components/status/Pending';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { goTo } from '@util/navigation/navigate';

import type { ReactElement } from 'react';

const CLAUSES = ['honest', 'conduct', 'rewards', 'emergency'] as const;

/** The operator's own terms, or else the app's. */
export default function Terms(): ReactElement {
    const { t } = useTranslation();
    const { data: terms, error, refetch } = useApi('getTerms', {});

    return (
        <Screen title={t('terms.title')}>
            <ScrollBody>
                {!terms && <Pending error={error} onRetry={refetch} />}
                {terms?.text === null && CLAUSES.map((clause) => <Text key={clause}>{t(`terms.${clause}`)}</Text>)}
                {terms?.text?.split(/\n\s*\n/).map((paragraph, index) => (
                    <UserText key={index} selectable>
                        {paragraph}
                    </UserText>
                ))}
                <Button
                    kind='plain'
                    icon='lock-closed-outline'
                    label={t('settings.privacy')}
                    onPress={() => goTo('Privacy')}
                />
            </ScrollBody>
        </Screen>
    );
}
