import { useTranslation } from 'react-i18next';

import { palette, space } from '@util/theme';

import type { SpinnerProps } from './Spinner';
import type { ReactElement } from 'react';

/** Drawn by the page's style sheet. */
export default function Spinner({ tone = 'muted', fills }: SpinnerProps): ReactElement {
    const { t } = useTranslation();
    const style = { color: palette[tone], margin: fills ? `${space.xl}px auto` : undefined };
    return <div role='progressbar' aria-label={t('common.loading')} className='spinner' style={style} />;
}
