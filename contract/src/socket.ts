import type { ErrorDetail } from './schemas/failures';
import type { Feedback } from './schemas/feedback';
import type { clientEvents } from './schemas/frames';
import type { Message } from './schemas/messages';
import type * as z from 'zod';

export const SOCKET_PATH = '/api/v1/socket';

export const closeCodes = {
    /** The token was refused, or its session has ended. */
    unauthorized: 4401,
    tooFast: 4429,
    /** Events may have been missed: connect again and catch up. */
    catchUp: 1012
} as const;

export type ClientEvent = keyof typeof clientEvents;
export type ClientData<Event extends ClientEvent> = z.input<(typeof clientEvents)[Event]>;

/** What the `ack` of each frame holds. */
export interface Acks {
    auth: null;
    ping: { serverTime: string };
    'message:send': Message;
    'message:read': null;
}

export interface ServerEvents {
    ready: { serverTime: string };
    'feedback:new': Feedback;
    'feedback:state': Feedback;
    'feedback:deleted': { id: string };
    'message:new': Message;
    'message:read': { feedbackId: string; upTo: string; readAt: string };
    /** The user has joined or left a team. Their sync token has expired, so the list must be fetched afresh. */
    'team:changed': { placeIds: string[] };
}

export type FrameRef = string | number;

export type ServerEventFrame = {
    [Event in keyof ServerEvents]: { event: Event; data: ServerEvents[Event] };
}[keyof ServerEvents];

export type ServerFrame =
    | ServerEventFrame
    | { event: 'ack'; data: Acks[ClientEvent]; ref: FrameRef }
    | { event: 'error'; data: ErrorDetail; ref?: FrameRef };
