import { Component, type ReactElement } from 'react';

import { ScrollView } from 'react-native';

import type { SteadyScrollerProps } from './SteadyScroller';

/** Keeps the distance to the end when rows are added above. Only a class can measure just before the page changes. */
export default class SteadyScroller extends Component<SteadyScrollerProps> {
    private get node(): HTMLElement {
        return this.props.scroller.current?.getScrollableNode() as HTMLElement;
    }

    override getSnapshotBeforeUpdate({ topKey }: SteadyScrollerProps): number | null {
        return topKey === this.props.topKey ? null : this.node.scrollHeight - this.node.scrollTop;
    }

    override componentDidUpdate(_props: unknown, _state: unknown, toEnd: number | null): void {
        if (toEnd !== null) this.node.scrollTop = this.node.scrollHeight - toEnd;
    }

    override render(): ReactElement {
        const { scroller, topKey: _topKey, ...rest } = this.props;
        return <ScrollView {...rest} ref={scroller} />;
    }
}
