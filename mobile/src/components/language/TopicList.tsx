import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import Touchable from '@components/controls/Touchable';
import Icon, { type IconName } from '@components/images/Icon';
import Text, { type Tone } from '@components/text/Text';

import { palette, radii, space } from '@util/theme';

import type { PhraseTopic } from '@quietword/contract';
import type { ReactElement } from 'react';

interface TopicListProps {
    topics: PhraseTopic[];
    onPick: (topic: PhraseTopic) => void;
}

const ICONS: Record<PhraseTopic['name'], IconName> = {
    safety: 'medkit-outline',
    food: 'restaurant-outline',
    diet: 'leaf-outline',
    ingredients: 'help-circle-outline',
    room: 'bed-outline',
    service: 'time-outline',
    payment: 'card-outline',
    goods: 'pricetag-outline',
    venue: 'business-outline',
    access: 'accessibility-outline',
    lost: 'search',
    where: 'location-outline',
    answers: 'chatbubble-outline',
    action: 'walk-outline',
    questions: 'help-circle-outline',
    contains: 'add-circle-outline',
    without: 'remove-circle-outline'
};

const toneOf = ({ name }: PhraseTopic): Tone => (name === 'safety' ? 'deepAccent' : 'text');

export default function TopicList({ topics, onPick }: TopicListProps): ReactElement {
    const { t } = useTranslation();

    return (
        <View style={styles.list}>
            {topics.map((topic) => {
                const tone = toneOf(topic);
                return (
                    <Touchable key={topic.name} onPress={() => onPick(topic)} style={styles.topic}>
                        <Icon name={ICONS[topic.name]} tone={tone} />
                        <Text tone={tone}>{t(`phrases.topics.${topic.name}`)}</Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: space.xs },
    topic: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        padding: space.s,
        borderRadius: radii.button,
        backgroundColor: palette.wash
    }
});
