import { type ScrollViewHandle } from './scroller';
import { type InputHandle } from '../LabelledInput';
import { space } from '../theme';

/** Scrolls just far enough to show the field and the line below it. */
export function revealIn(scrollView: ScrollViewHandle, offset: number, field: InputHandle): void {
  scrollView.getNativeScrollRef()?.measureInWindow((_x, viewTop, _width, viewHeight) =>
    field.measureInWindow((_fieldX, top, _fieldWidth, height) => {
      const hidden = top + height + space.xxl - (viewTop + viewHeight);
      if (hidden > 0) scrollView.scrollTo({ y: offset + hidden, animated: false });
    }),
  );
}
