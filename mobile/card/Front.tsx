import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import LanguagePicker from '@components/language/LanguagePicker';
import ScrollBody from '@components/layout/ScrollBody';
import CardClosed from '@components/status/CardClosed';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { space } from '@util/theme';

import type { Card, PlaceDetail } from '@quietword/contract';
import type { ReactElement, ReactNode } from 'react';

interface FrontProps {
    card: Card;
    /** What only this browser knows, such as the guest's conversation. */
    below?: ReactNode;
    /** The stars and all around them, for a card that is open. */
    children: (place: PlaceDetail) => ReactElement;
}

/** The first screen. The server draws it too, so it knows of no session. */
export default function Front({ card, below, children }: FrontProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { state, place } = card;

    return (
        <ScrollBody>
            <View style={styles.top}>
                <LanguagePicker />
            </View>
            {state === 'open' && place && children(place)}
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
            {below}
        </ScrollBody>
    );
}

const styles = StyleSheet.create({
    top: { alignItems: 'flex-end', marginTop: -space.s, marginBottom: -space.l }
});
