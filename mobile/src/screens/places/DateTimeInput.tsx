import { type ReactElement, useState } from 'react';

import { Platform } from 'react-native';

import { serverNow } from '@quietword/client/api/serverClock';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';

import { palette } from '@util/theme';
import { asUtc, dateAndTime, wallClockOf } from '@util/typed/wallClock';

export interface DateTimeInputProps {
    label: string;
    /** A wall-clock time, or empty. */
    value: string;
    onChange: (value: string) => void;
    /** For browsers, where this is an input. */
    ref?: (input: { focus: () => void } | null) => void;
}

// The pickers work in UTC, so that the phone's own zone and its changes of clocks play no part.
const timeZoneName = 'UTC';
const SHOWN = { ...dateAndTime, timeZone: timeZoneName };

export default function DateTimeInput({ value, onChange }: DateTimeInputProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const [isOpen, setOpen] = useState(false);
    const picked = (_event: unknown, date: Date): void => onChange(wallClockOf(date.getTime(), timeZoneName));

    function open(): void {
        const start = value || format(serverNow(), "yyyy-MM-dd'T'HH:00");
        if (Platform.OS === 'ios') {
            onChange(start);
            setOpen(!isOpen);
            return;
        }
        // Android has one dialog for the day and another for the time.
        DateTimePickerAndroid.open({
            mode: 'date',
            value: asUtc(start),
            timeZoneName,
            onValueChange: (_event, day) =>
                DateTimePickerAndroid.open({ mode: 'time', value: day, timeZoneName, onValueChange: picked })
        });
    }

    return (
        <>
            <Button
                kind='outlined'
                icon='calendar-outline'
                label={value ? formats.time(asUtc(value).getTime(), SHOWN) : t('placeForm.chooseTime')}
                onPress={open}
            />
            {isOpen && value !== '' && (
                <DateTimePicker
                    mode='datetime'
                    display='inline'
                    value={asUtc(value)}
                    timeZoneName={timeZoneName}
                    accentColor={palette.accent}
                    themeVariant='light'
                    onValueChange={picked}
                />
            )}
        </>
    );
}
