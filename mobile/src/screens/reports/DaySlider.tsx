import { type ReactElement, type ReactNode, useRef } from 'react';

import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useReaderLanguage } from '@util/language/readerLanguage';
import { palette, space } from '@util/theme';

import { spanOf } from './DayBars';

interface DaySliderProps {
    label: string;
    days: number;
    chosen: number;
    /** The chosen day and its value. */
    reading: string;
    onChoose: (day: number) => void;
    children: ReactNode;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lets a finger, the arrow keys or a screen reader choose one of a chart's days. */
export default function DaySlider({ label, days, chosen, reading, onChoose, children }: DaySliderProps): ReactElement {
    const isMirrored = useReaderLanguage(({ direction }) => direction === 'rtl');
    const width = useRef(1);
    const choose = (day: number): void => onChoose(Math.min(days - 1, Math.max(0, day)));
    const rightwards = isMirrored ? -1 : 1;
    const steps: Record<string, number> = { ArrowRight: rightwards, ArrowLeft: -rightwards, Home: -days, End: days };
    const keyboard = {
        onKeyDown(event: { key: string; preventDefault: () => void }): void {
            const step = steps[event.key];
            if (step === undefined) return;
            event.preventDefault();
            choose(chosen + step);
        }
    };

    function follow({ nativeEvent }: GestureResponderEvent): void {
        const share = nativeEvent.locationX / width.current;
        choose(Math.floor((isMirrored ? 1 - share : share) * days));
    }

    return (
        <View
            {...keyboard}
            accessible
            role='slider'
            tabIndex={0}
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={days - 1}
            aria-valuenow={chosen}
            aria-valuetext={reading}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
                choose(chosen + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={follow}
            onResponderMove={follow}
            style={styles.slider}
        >
            <View style={[styles.chosen, spanOf(chosen, days)]} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    slider: {
        marginBottom: space.xs,
        borderBottomWidth: 1,
        borderColor: palette.line,
        cursor: 'pointer',
        userSelect: 'none'
    },
    chosen: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        marginBottom: -space.xs,
        borderBottomWidth: space.xs,
        borderColor: palette.text,
        backgroundColor: palette.wash,
        pointerEvents: 'none'
    }
});
