import { type Step } from '@curve-sketch/core/steps';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StepRow } from './StepRow';

interface StepListProps {
  readonly steps: readonly Step[];
  /** The index of the step whose result is hidden. */
  readonly masked?: number;
  /** Stands in the masked step. */
  readonly answerForm?: ReactNode;
  /** The index of a step to outline. The masked one is outlined in any case. */
  readonly highlighted?: number;
  /** The index of a step to scroll to. */
  readonly inView?: number;
  /** What stands at the head of the step with this index, if anything. */
  readonly headOf?: (index: number) => ReactNode;
}

export function StepList({ steps, masked, answerForm, highlighted, inView, headOf }: StepListProps): ReactElement {
  const isOutlined = (index: number): boolean => index === (masked ?? highlighted);
  const isFramed = (index: number): boolean => isOutlined(index) || steps[index]?.isResult === true;
  return (
    <View role="list">
      {steps.map((step, index) => (
        <StepRow
          key={index}
          step={step}
          number={index + 1}
          head={headOf?.(index)}
          isMasked={index === masked}
          isOutlined={isOutlined(index)}
          scrollsIntoView={index === inView}
          hasRuleAbove={index > 0 && !isFramed(index) && !isFramed(index - 1)}
        >
          {index === masked ? answerForm : undefined}
        </StepRow>
      ))}
    </View>
  );
}
