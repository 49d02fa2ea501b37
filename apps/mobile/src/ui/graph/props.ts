import type { Analysis } from '@curve-sketch/core/analysis';
import type { Picture } from '@curve-sketch/core/plot';
import type { Card, Section, StepOptions } from '@curve-sketch/core/steps';

export interface GraphProps {
  readonly analysis: Analysis;
  /** Whose picture to draw. The whole graph if left out. */
  readonly section?: Section;
  /** Keep it stable with `useMemo`: new options make a new picture. */
  readonly options?: Partial<StepOptions>;
}

export interface InteractiveGraphProps extends GraphProps {
  readonly onOpenSteps?: (card: Card) => void;
}

export interface ZoomablePictureProps {
  readonly picture: Picture;
  /** Stands beside the zoom buttons. */
  readonly caption: string;
}
