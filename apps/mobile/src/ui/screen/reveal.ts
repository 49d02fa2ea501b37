import { space } from '../theme';
import { type Measurable, type ScrollViewHandle } from './scroller';

export function revealIn(scrollView: ScrollViewHandle, offset: number, target: Measurable): void {
  scrollView.getNativeScrollRef()?.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) =>
    target.measureInWindow((_x, top, _width, height) => {
      const hiddenBelow = Math.max(0, top + height + space.xxl - (viewTop + viewHeight));
      const distance = Math.min(hiddenBelow, top - viewTop);
      if (distance !== 0) scrollView.scrollTo({ y: offset + distance, animated: false });
    }),
  );
}
