import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useDuty } from '@hooks/useDuty';
import { useWorkplaces, useWouldBeOwner } from '@hooks/useTabs';

import Button from '@components/controls/Button';
import SwitchRow from '@components/controls/SwitchRow';
import Icon from '@components/images/Icon';
import Logo from '@components/images/Logo';
import Row from '@components/lists/Row';
import Text from '@components/text/Text';

import { goTo } from '@util/navigation/navigate';
import { palette, space } from '@util/theme';

import RemovalSheet from './RemovalSheet';

import type { Workplace } from '@quietword/contract';

/** The rows of Settings for a business: the on-duty switch, and the teams that the user is in. */
export default function TeamSettings(): ReactElement {
    const { t } = useTranslation();
    const { user } = useAccount();
    const { isOnDuty, setDuty } = useDuty();
    const workplaces = useWorkplaces();
    const teams = workplaces.filter(({ isOwner }) => !isOwner);
    const [leaving, setLeaving] = useState<Workplace | null>(null);

    function addOwnPlace(): void {
        useWouldBeOwner.setState(user.id, true);
        // Its tab has to be drawn first.
        setTimeout(() => goTo('NewPlace'));
    }

    return (
        <>
            <View style={styles.duty}>
                <SwitchRow label={t('duty.on')} hint={t('duty.hint')} value={isOnDuty} onChange={setDuty.run} />
            </View>
            {teams.map((place) => (
                <Row
                    key={place.id}
                    title={place.name}
                    leading={<Logo name={place.name} url={place.logoUrl} />}
                    trailing={
                        <Button
                            kind='plain'
                            label={t('duty.leave')}
                            onPress={() => setLeaving(place)}
                            style={styles.action}
                        />
                    }
                >
                    <Text variant='caption' tone='muted'>
                        {t('duty.inTeam')}
                    </Text>
                </Row>
            ))}
            {teams.length > 0 && teams.length === workplaces.length && (
                <Row title={t('duty.ownPlace')} leading={<Icon name='storefront-outline' />} onPress={addOwnPlace} />
            )}
            {leaving && (
                <RemovalSheet
                    placeId={leaving.id}
                    userId={user.id}
                    title={t('duty.leaveQuestion', { place: leaving.name })}
                    text={t('duty.leaveHint')}
                    confirmLabel={t('duty.leave')}
                    onClose={() => setLeaving(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    action: { marginVertical: -space.s },
    duty: { paddingHorizontal: space.m, paddingVertical: space.s, backgroundColor: palette.white }
});
