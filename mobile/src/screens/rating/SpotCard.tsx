import type { ScreenProps } from '@util/navigation/screenMap';

export default function SpotCard(_props: ScreenProps<'SpotCard'>): null {
    return null;
}
