import { Component, type ReactNode } from 'react';

interface Props {
  /** The scrolling element, whose position counts back from its end. Its one child holds the rows. */
  boxOf: () => HTMLElement | undefined;
  /** Undefined while the latest row is not drawn. */
  latestId: string | undefined;
  followsWithin: number;
  children: ReactNode;
}

type Place = { row: Element; top: number } | 'end' | null;

/**
 * Near the end it follows a new row, and elsewhere it holds the view still while rows come and go, which not every
 * browser does by itself. Only a class can measure just before React changes the page.
 */
export class ScrollAnchor extends Component<Props> {
  override getSnapshotBeforeUpdate({ latestId }: Props): Place {
    const box = this.props.boxOf();
    if (!box) return null;
    if (latestId && -box.scrollTop <= box.clientHeight * this.props.followsWithin)
      return latestId !== this.props.latestId && box.scrollTop < 0 ? 'end' : null;
    const middle = box.getBoundingClientRect().top + box.clientHeight / 2;
    const rows = [...(box.firstElementChild?.children ?? [])];
    const row = rows.find((each) => each.getBoundingClientRect().bottom > middle);
    return row ? { row, top: row.getBoundingClientRect().top } : null;
  }

  override componentDidUpdate(_: Props, __: unknown, place: Place) {
    const box = this.props.boxOf();
    if (!box || !place) return;
    if (place === 'end') box.scrollTop = 0;
    else if (place.row.isConnected) {
      const shift = place.row.getBoundingClientRect().top - place.top;
      // Setting the position would end a smooth scroll.
      if (Math.abs(shift) >= 1) box.scrollTop += shift;
    }
  }

  override render() {
    return this.props.children;
  }
}
