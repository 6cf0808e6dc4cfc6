import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';

import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Pending from '@components/status/Pending';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

const TOPICS = ['feedback', 'you', 'services'] as const;

export default function Privacy(): ReactElement {
    const { t } = useTranslation();
    const site = useApi('getSite', {});

    return (
        <Screen title={t('settings.privacy')}>
            <ScrollBody>
                {TOPICS.map((topic) => (
                    <Section key={topic} title={t(`privacy.${topic}Title`)}>
                        <Text>{t(`privacy.${topic}`)}</Text>
                    </Section>
                ))}
                <Section title={t('settings.deleteAccount')}>
                    <Text>{t('deleteAccount.erases')}</Text>
                </Section>
                <Section title={t('privacy.contactTitle')}>
                    {site.data ? (
                        <UserText inRow selectable>
                            {site.data.operatorContact}
                        </UserText>
                    ) : (
                        <Pending error={site.error} onRetry={site.refetch} />
                    )}
                </Section>
            </ScrollBody>
        </Screen>
    );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
    return (
        <View style={styles.section}>
            <Text role='heading' variant='button'>
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ section: { gap: space.xs } });
