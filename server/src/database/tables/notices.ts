import type { Json } from './columns';
import type { WebPushInput } from '@quietword/contract';

export type Platform = 'ios' | 'android' | 'web';

export interface NoticeColumns {
    devices: { platform: Platform; keys: Json<WebPushInput['keys'] | null> };
}
