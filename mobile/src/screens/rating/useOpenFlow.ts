import { useEffect, useState } from 'react';

/** What is known of a rating only for as long as one of its steps is open. */
interface OpenFlow {
    /** It has seen a fix that didn't put the guest elsewhere. */
    wasOnSite: boolean;
    /** The questions that it showed, though the owner may have changed them since. */
    askedIds: string[];
}

/** One step may go a moment before the next has loaded. */
const BETWEEN_STEPS_MS = 5000;

const flows = new Map<string, { flow: OpenFlow; steps: number; closing?: ReturnType<typeof setTimeout> }>();

function join(placeId: string, known: OpenFlow): () => void {
    const entry = flows.get(placeId) ?? { flow: known, steps: 0 };
    flows.set(placeId, entry);
    clearTimeout(entry.closing);
    entry.steps++;
    return () => {
        if (--entry.steps === 0) entry.closing = setTimeout(() => flows.delete(placeId), BETWEEN_STEPS_MS);
    };
}

/** Adds what this step sees to the flow that it belongs to. */
export function useOpenFlow(placeId: string, isOnSite: boolean, questionIds: string[]): OpenFlow {
    const [flow] = useState(() => flows.get(placeId)?.flow ?? { wasOnSite: false, askedIds: [] });
    const askedIds = [...new Set([...flow.askedIds, ...questionIds])];
    const seen = { wasOnSite: flow.wasOnSite || isOnSite, askedIds };

    useEffect(() => join(placeId, flow), [placeId, flow]);
    useEffect(() => void Object.assign(flow, seen));
    return seen;
}
