import { type Analysis } from '@curve-sketch/core/analysis';
import { type Section, type Step, type StepOptions } from '@curve-sketch/core/steps';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { lazyModule, useLazyModule } from '../../../ui';
import { SchoolChoice } from '../../../ui/schoolChoice';
import { StepList } from '../../../ui/steps';
import { useFirstScreenFirst } from '../useFirstScreenFirst';
import { forksIn } from './schoolForks';
import { type TryYourself } from './useTryYourself';

interface WorkingProps {
  readonly steps: readonly Step[];
  readonly section: Section;
  readonly analysis: Analysis;
  readonly options: StepOptions;
  /** Changes when the steps become those of another method or input. */
  readonly identity: string;
  /** The first step with this role is outlined and scrolled to. */
  readonly role: string | undefined;
  readonly trying: TryYourself;
  /** Follows the last step. */
  readonly children: ReactNode;
}

const LEAST_STEP_HEIGHT = 150;

const answers = lazyModule(() => import('../../../ui/answers'));

function AnswerForm(
  props: Pick<WorkingProps, 'analysis' | 'section'> & { step: Step; onRight: () => void },
): ReactNode {
  const module = useLazyModule(answers, { optional: true });
  return module && <module.StepAnswerForm {...props} />;
}

/** The numbered steps, with each of the school's choices above the first step that it changes. */
export function Working(props: WorkingProps): ReactElement {
  const { steps, section, analysis, options, identity, role, trying, children } = props;
  const forks = useMemo(() => forksIn(steps, section, analysis, options), [steps, section, analysis, options]);
  const linked = trying.isOn || !role ? -1 : steps.findIndex((step) => step.role === role);
  const firstScreen = useFirstScreenFirst(identity, LEAST_STEP_HEIGHT);
  const { current } = trying;
  const task = current === undefined ? undefined : steps[current];

  const headOf = (index: number): ReactNode => {
    const here = forks.filter(({ at }) => at === index);
    return here.length > 0 ? here.map(({ choice }) => <SchoolChoice key={choice} option={choice} />) : undefined;
  };
  return (
    <>
      <StepList
        steps={steps.slice(0, current === undefined ? linked + 1 + firstScreen : current + 1)}
        masked={current}
        answerForm={
          task?.answer && <AnswerForm {...{ analysis, section }} step={task} onRight={() => trying.reveal(true)} />
        }
        highlighted={linked}
        inView={trying.reached ?? linked}
        headOf={headOf}
      />
      {firstScreen === Infinity && children}
    </>
  );
}
