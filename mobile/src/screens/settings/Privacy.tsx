import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';

import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Pending from '@components/status/Pending';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import Section from './Section';

import type { ReactElement } from 'react';

export default function Privacy(): ReactElement {
    const { t } = useTranslation();
    const { data: site, error, refetch } = useApi('getSite', {});

    return (
        <Screen title={t('settings.privacy')}>
            <ScrollBody>
                <Section title={t('privacy.feedbackTitle')}>
                    <Text>{t('privacy.feedback')}</Text>
                </Section>
                <Section title={t('privacy.youTitle')}>
                    <Text>{t('privacy.you')}</Text>
                </Section>
                <Section title={t('privacy.servicesTitle')}>
                    <Text>{t('privacy.services')}</Text>
                    {site && <Text>{t(site.hasTranslator ? 'privacy.translator' : 'privacy.noTranslator')}</Text>}
                </Section>
                <Section title={t('settings.deleteAccount')}>
                    <Text>{t('deleteAccount.erases')}</Text>
                    <Text>{t('privacy.rewards')}</Text>
                </Section>
                {!site && <Pending error={error} onRetry={refetch} />}
                {site && site.operatorContact !== '' && (
                    <Section title={t('privacy.contactTitle')}>
                        <UserText inRow selectable>
                            {site.operatorContact}
                        </UserText>
                    </Section>
                )}
            </ScrollBody>
        </Screen>
    );
}
