import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import LanguagePicker from '@components/language/LanguagePicker';
import ScrollBody from '@components/layout/ScrollBody';
import CardClosed from '@components/status/CardClosed';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';
import CardFront from '@screens/rating/CardFront';

import { space } from '@util/theme';

import type { Card } from '@quietword/contract';
import type { ReactElement, ReactNode } from 'react';

interface FrontProps {
    card: Card;
    score: number | null;
    onScore: (score: number) => void;
    onCall: () => void;
    /** What only this guest's browser knows, such as their conversation. */
    children?: ReactNode;
}

/** The first screen. The server draws it too, so it knows of no session. */
export default function Front({ card, children, ...actions }: FrontProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { state, place, spot } = card;

    return (
        <View role='main' style={styles.front}>
            <ScrollBody>
                <View style={styles.top}>
                    <LanguagePicker />
                </View>
                {children}
                {state === 'open' && place && <CardFront place={place} spot={spot} {...actions} />}
                {state !== 'open' && (
                    <>
                        <UserText role='heading' aria-level={1} variant='title' tone='accent' centered>
                            {place?.name ?? t('common.appName')}
                        </UserText>
                        <CardClosed state={state}>
                            {state === 'upcoming' && place?.startsAt && (
                                <Text centered>
                                    {t('card.startsAt', {
                                        date: formats.time(place.startsAt, {
                                            dateStyle: 'medium',
                                            timeStyle: 'short',
                                            timeZone: place.timeZone
                                        })
                                    })}
                                </Text>
                            )}
                        </CardClosed>
                    </>
                )}
            </ScrollBody>
        </View>
    );
}

const styles = StyleSheet.create({
    front: { flex: 1 },
    top: { alignItems: 'flex-end', marginTop: -space.s, marginBottom: -space.l }
});
