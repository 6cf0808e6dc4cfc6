import { type ComponentProps, type ReactElement, useState } from 'react';

import { offerKinds, type RewardOffer, type RouteName } from '@quietword/contract';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useClientId } from '@hooks/useClientId';
import { useCorrections } from '@hooks/useCorrections';
import { useEdits } from '@hooks/useEdits';

import Button from '@components/controls/Button';
import Choice from '@components/controls/Choice';
import SwitchRow from '@components/controls/SwitchRow';
import EditsForm from '@components/forms/EditsForm';
import TextField from '@components/forms/TextField';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Notice from '@components/status/Notice';
import Text from '@components/text/Text';

import { call } from '@util/account/session';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { goTo } from '@util/navigation/navigate';
import { blankOffer, offerBodyOf, offerChangeOf, type OfferFields, offerFieldsOf } from '@util/rewards/offerFields';
import { showToast } from '@util/toast';

interface OfferFormProps {
    placeId: string;
    offer?: RewardOffer;
    others: RewardOffer[];
}

type Intent = 'save' | 'start' | 'stop';

const refreshes: RouteName[] = ['listOffers', 'getPlace'];
const TYPED = ['title', 'value', 'currency', 'description', 'expiryDays', 'stock'] as const;

export default function OfferForm({ placeId, offer, others }: OfferFormProps): ReactElement {
    const { t } = useTranslation();
    const locale = useReaderLanguage((reader) => reader.locale);
    const currency = others.find((other) => other.currency)?.currency ?? getLocales()[0]?.currencyCode ?? '';
    const edits = useEdits<OfferFields>(
        `offer.${offer?.id ?? placeId}`,
        offer ? offerFieldsOf(offer, locale) : { ...blankOffer, currency }
    );
    const { fields, change } = edits;
    const clientIdOf = useClientId();
    const running = fields.auto ? others.find(({ auto, active }) => auto && active) : undefined;
    const [replacing, setReplacing] = useState<Intent>();

    // Starting an offer saves its edits too. Stopping one must not wait until they are valid.
    async function store(intent: Intent): Promise<void> {
        if (offer) {
            const edited = intent === 'stop' ? {} : offerChangeOf(offer, fields, locale);
            const active = intent === 'save' ? undefined : intent === 'start';
            await call('changeOffer', { params: { id: offer.id }, body: { ...edited, active } });
        } else {
            const body = { ...offerBodyOf(fields, locale), clientId: clientIdOf(fields) };
            await call('createOffer', { params: { id: placeId }, body });
        }
        if (intent === 'stop' && edits.hasEdits) return;
        showToast(t('common.saved'));
        goTo('Offers', { placeId });
        edits.discard();
    }

    const saving = useAction(
        async (intent: Intent) => {
            const willRun = intent === 'start' || (intent === 'save' && offer?.active !== false);
            if (!running || !willRun) return store(intent);
            // A bad field is shown before the question is asked.
            offerBodyOf(fields, locale);
            setReplacing(intent);
        },
        { refreshes, fields: [...TYPED] }
    );
    const save = useCorrections(saving, fields, { value: ['kind', 'currency'], currency: ['kind'] });
    const replace = useAction(() => store(replacing ?? 'save').then(() => setReplacing(undefined)), { refreshes });
    const typed = (field: (typeof TYPED)[number]): Omit<ComponentProps<typeof TextField>, 'label'> => ({
        value: fields[field],
        onChangeText: (text) => change({ [field]: text }),
        ...save.field(field)
    });

    return (
        <EditsForm save={{ ...save, run: () => save.run('save') }} edits={edits}>
            {offer?.active === false && <Notice kind='waiting' icon='pause-circle' text={t('offers.stopped')} />}
            {offer && <Notice icon='information-circle-outline' text={t('offers.keepsTerms')} />}
            <TextField label={t('offers.name')} {...typed('title')} />
            <Choice
                label={t('offers.kind')}
                options={offerKinds.map((kind) => ({ value: kind, label: t(`offers.kinds.${kind}`) }))}
                value={fields.kind}
                onChange={(kind) => change({ kind })}
            />
            {fields.kind !== 'gift' && (
                <TextField
                    label={t(fields.kind === 'percent' ? 'offers.percent' : 'offers.amount')}
                    inputMode='decimal'
                    {...typed('value')}
                />
            )}
            {fields.kind === 'fixed' && (
                <TextField
                    label={t('offers.currency')}
                    hint={save.fieldError('currency') ? undefined : t('common.problems.not_currency')}
                    autoCapitalize='characters'
                    autoCorrect={false}
                    {...typed('currency')}
                />
            )}
            <TextField label={t('offers.description')} multiline {...typed('description')} />
            <TextField label={t('offers.expiryDays')} inputMode='numeric' {...typed('expiryDays')} />
            <TextField label={t('offers.stock')} hint={t('offers.stockHint')} inputMode='numeric' {...typed('stock')} />
            <SwitchRow
                label={t('offers.auto')}
                hint={t('offers.autoHint')}
                value={fields.auto}
                onChange={(auto) => change({ auto })}
            />
            <Text variant='caption' tone='muted'>
                {t('offers.shown')}
            </Text>
            {offer && (
                <Button
                    kind='outlined'
                    icon={offer.active ? 'pause' : 'play'}
                    label={t(offer.active ? 'offers.stop' : 'offers.restart')}
                    onPress={() => save.run(offer.active ? 'stop' : 'start')}
                />
            )}
            {replacing && running && (
                <ConfirmSheet
                    title={t('offers.replaceTitle')}
                    text={t('offers.replaces', { title: running.title })}
                    confirmLabel={t('offers.replace')}
                    action={replace}
                    onClose={() => setReplacing(undefined)}
                />
            )}
        </EditsForm>
    );
}
