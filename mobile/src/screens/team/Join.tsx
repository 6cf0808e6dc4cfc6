import type { ScreenProps } from '@util/navigation/screenMap';

export default function Join(_props: ScreenProps<'Join'>): null {
    return null;
}
