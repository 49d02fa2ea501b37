import { cubicOfExercise } from '@curve-sketch/content/documents';
import { analyse } from '@curve-sketch/core/analysis';
import { partsOf } from '@curve-sketch/core/practice';
import { defaultSchoolOptions, findingsFor } from '@curve-sketch/core/steps';
import { say } from '@curve-sketch/language/steps';
import { memo, type ReactNode } from 'react';
import { Formula } from '../ui/Formula';
import { useLocale } from '../ui/language';
import { type NewTask } from './edits';

/** The results that the app's cards show for this task. */
export const Answers = memo(function Answers({ task }: { task: NewTask }): ReactNode {
  const locale = useLocale();
  const analysis = analyse(cubicOfExercise(task));
  const options = defaultSchoolOptions(locale.language);
  const findings = partsOf(task.taskType).flatMap((part) => findingsFor(part, analysis, options));
  return (
    <div className="answers">
      {findings.map((finding, index) => (
        <div key={index}>
          <p className="caption">{say(finding.say, locale)}</p>
          {finding.claim && <Formula claim={finding.claim} />}
        </div>
      ))}
    </div>
  );
});
