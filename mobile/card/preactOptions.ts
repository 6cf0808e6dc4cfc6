import { options, type VNode } from 'preact';

type Loose = VNode<Record<string, unknown>>;

function onEachElement(change: (element: Loose) => void): void {
    const earlier = options.vnode?.bind(options);
    options.vnode = (element) => {
        earlier?.(element);
        change(element as Loose);
    };
}

/** As React 19 does. */
export function passRefsAsProps(): void {
    onEachElement((element) => {
        const { type, ref } = element;
        if (!ref || typeof type !== 'function' || (type.prototype as { render?: unknown } | undefined)?.render) return;
        element.props.ref = ref;
        element.ref = null;
    });
}

/** Chrome's page translation swaps text nodes for its own, after which a change to the old node would never show. */
export function surviveTranslation(): void {
    onEachElement(({ type, props }) => {
        if (typeof type !== 'string' || type === 'textarea' || typeof props.children !== 'string') return;
        props.textContent = props.children;
        props.children = undefined;
    });
}
