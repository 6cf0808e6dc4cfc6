import { StyleSheet } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Line from '@components/layout/Line';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';

import { space } from '@util/theme';

import type { ThreadLine } from '@quietword/contract';
import type { ReactElement } from 'react';

interface EventLineProps {
    line: ThreadLine;
    name: string;
}

const LOOKS = {
    resolved: { icon: 'checkmark-circle', tone: 'resolved' },
    reopened: { icon: 'refresh', tone: 'muted' },
    taken: { icon: 'person-outline', tone: 'muted' },
    handled: { icon: 'checkmark', tone: 'resolved' }
} as const;

/** Something that happened between the messages. */
export default function EventLine({ line: { kind, at }, name }: EventLineProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();

    return (
        <Line style={styles.line}>
            <Tag {...LOOKS[kind]} label={t(`thread.lines.${kind}`, { name })} />
            <Text variant='caption' tone='muted'>
                {formats.moment(at)}
            </Text>
        </Line>
    );
}

const styles = StyleSheet.create({
    line: { justifyContent: 'center', paddingHorizontal: space.m, paddingTop: space.xs, paddingBottom: space.s }
});
