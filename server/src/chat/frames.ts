import { type Acks, type ClientEvent, clientEvents } from '@quietword/contract';
import * as z from 'zod';

import { partySide } from '../access/feedback';
import { invalid, validated } from '../http/errors';
import { parseJson } from '../http/json';
import { sendMessage } from './messages';
import { markRead } from './reading';

import type { Caller } from '../http/caller';
import type { Services } from '../services';

const frameSchema = z.object({
    event: z.unknown().optional(),
    data: z.unknown().optional(),
    ref: z.union([z.string().max(200), z.number()]).nullish()
});
export type Frame = z.output<typeof frameSchema>;

export function readFrame(text: string): Frame {
    return validated(frameSchema, parseJson(text));
}

/** Acts on a signed-in socket's frame, and gives what its `ack` holds. */
export async function actOn(
    services: Services,
    caller: Caller,
    { event, data = {} }: Frame
): Promise<Acks[ClientEvent]> {
    switch (event) {
        case 'ping':
            return { serverTime: new Date().toISOString() };
        case 'message:send':
            return sendMessage(services, caller, partySide(caller), validated(clientEvents[event], data));
        case 'message:read':
            partySide(caller);
            await markRead(services, caller, validated(clientEvents[event], data));
            return null;
        default:
            throw invalid(
                { field: 'event', reason: 'not_allowed' },
                'is not an event that a signed-in socket can send'
            );
    }
}
