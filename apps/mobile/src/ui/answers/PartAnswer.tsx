import { type Part } from '@curve-sketch/core/practice';
import { type ComponentProps, type ReactElement } from 'react';
import { useMessages } from '../locale';
import { AnswerRows } from './AnswerRows';
import { messages } from './messages';
import { rowName } from './rowNames';

type PartAnswerProps = Omit<ComponentProps<typeof AnswerRows>, 'nameOf' | 'testID'> & { readonly part: Part };

/** The form for one part of a task. */
export function PartAnswer({ part, ...rest }: PartAnswerProps): ReactElement {
  const t = useMessages(messages);
  return <AnswerRows {...rest} nameOf={(index) => rowName(t, part, index)} testID={part} />;
}
