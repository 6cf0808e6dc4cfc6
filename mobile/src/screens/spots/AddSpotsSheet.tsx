import { type ReactElement, useState } from 'react';

import { ApiError } from '@quietword/client/api/ApiError';
import { parseSpotLabels, type Place, type Spot, type SpotKind, spotKinds } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useDraft } from '@hooks/useDraft';
import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import Choice from '@components/controls/Choice';
import ErrorText from '@components/forms/ErrorText';
import TextField from '@components/forms/TextField';
import Sheet from '@components/sheets/Sheet';
import Notice from '@components/status/Notice';

import { call } from '@util/account/session';

import PrintForm from './PrintForm';

interface AddSpotsSheetProps {
    place: Place;
    onClose: () => void;
}

const LABELS_PREVIEWED = 3;

/** Adds spots, and goes on to print just their cards. */
export default function AddSpotsSheet({ place, onClose }: AddSpotsSheetProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const [kind, setKind] = useState<SpotKind>('table');
    const [typed = '', setTyped] = useDraft<string>(`spots.${place.id}`);
    const [added, setAdded] = useState<Spot[]>();
    const { labels, problem } = parseSpotLabels(typed);
    const add = useAction(
        async () => {
            if (problem) throw new ApiError('invalid', [problem]);
            setAdded((await call('createSpots', { params: { id: place.id }, body: { kind, labels } })).items);
            setTyped(undefined);
        },
        { fields: ['labels'], refreshes: ['listSpots'] }
    );

    function preview(all: string[]): string {
        const names = all.map((label) => formats.spot({ kind, label }));
        const shown =
            names.length > LABELS_PREVIEWED + 1 ? [...names.slice(0, LABELS_PREVIEWED), '…', names.at(-1)] : names;
        return `${t('spots.count', { n: names.length })} (${shown.join(', ')})`;
    }

    return (
        <Sheet title={t('spots.add')} onClose={onClose}>
            {added ? (
                <>
                    <Notice kind='good' icon='checkmark-circle' text={t('spots.count', { n: added.length })} />
                    <PrintForm place={place} cards={() => added} />
                </>
            ) : (
                <>
                    <Choice
                        label={t('spots.kind')}
                        options={spotKinds.map((value) => ({ value, label: t(`spots.kinds.${value}`) }))}
                        value={kind}
                        onChange={setKind}
                    />
                    <TextField
                        {...add.field('labels')}
                        label={t('spots.labels')}
                        hint={labels ? preview(labels) : t('spots.labelsHint')}
                        value={typed}
                        onChangeText={(text) => {
                            add.reset();
                            setTyped(text || undefined);
                        }}
                        multiline
                        autoCorrect={false}
                    />
                    <ErrorText>{add.errorText}</ErrorText>
                    <Button label={t('common.save')} isBusy={add.isBusy} onPress={add.run} />
                </>
            )}
        </Sheet>
    );
}
