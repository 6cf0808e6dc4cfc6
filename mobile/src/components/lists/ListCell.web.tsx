import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { type LayoutChangeEvent, View } from 'react-native';

import debounce from 'lodash.debounce';

import type { ListCellProps } from './ListCell';

const SORT_AFTER_MS = 50;
const unsorted = new Set<HTMLElement>();
const indexOf = (cell: Element): number => Number(cell.getAttribute('data-index'));

function sortCells(list: HTMLElement): void {
    const cells = [...list.children].sort((a, b) => indexOf(a) - indexOf(b));
    if (cells.every((cell, at) => cell === list.children[at])) return;
    // A cell that is moved loses the focus, so the others go around it.
    const fixed = cells.find((cell) => cell.contains(document.activeElement)) ?? cells[0];
    const at = fixed ? cells.indexOf(fixed) : 0;
    fixed?.before(...cells.slice(0, at));
    fixed?.after(...cells.slice(at + 1));
}

const sortSoon = debounce(() => {
    unsorted.forEach(sortCells);
    unsorted.clear();
}, SORT_AFTER_MS);

// The Tab key can come sooner than that.
window.addEventListener('keydown', () => sortSoon.flush(), { capture: true });

/** FlashList recycles rows out of order, but the Tab key and screen readers follow the document. This puts it right. */
export default function ListCell({ index, ref, onLayout, ...rest }: ListCellProps): ReactElement {
    const cell = useRef<View>(null);
    useImperativeHandle(ref, () => cell.current as View, []);

    useEffect(() => {
        const list = (cell.current as unknown as HTMLElement).parentElement;
        if (list) unsorted.add(list);
        sortSoon();
    }, [index]);

    // FlashList wants only the size. The usual `onLayout` also walks up the page for the position, 2 ms a row.
    const report = useEffectEvent((layout: DOMRectReadOnly) =>
        onLayout?.({ nativeEvent: { layout } } as unknown as LayoutChangeEvent)
    );
    useEffect(() => {
        const observer = new ResizeObserver(([entry]) => entry && report(entry.contentRect));
        observer.observe(cell.current as unknown as HTMLElement);
        return () => observer.disconnect();
    }, []);

    return <View {...rest} {...{ dataSet: { index } }} ref={cell} />;
}
