import { type TaskType } from '@curve-sketch/core/practice';
import { type ReactElement } from 'react';
import { type Idea, Marker } from '../../ui';

const ideas: Record<TaskType, Idea> = {
  derivatives: 'f1',
  zeros: 'zero',
  extrema: 'max',
  inflection: 'inflection',
  infinity: 'f',
  full: 'f',
};

export const TaskMarker = ({ taskType }: { readonly taskType: TaskType }): ReactElement => (
  <Marker idea={ideas[taskType]} />
);
