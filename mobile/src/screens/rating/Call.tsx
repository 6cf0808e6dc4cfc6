import type { ScreenProps } from '@util/navigation/screenMap';

export default function Call(_props: ScreenProps<'Call'>): null {
    return null;
}
