import { type Finding } from '@curve-sketch/core/steps';
import { type ReactElement } from 'react';
import { Panel, useAnnouncement } from '../../../ui';
import { Findings, useSpokenFindings } from '../../../ui/steps';

/** Stands by the start value, since the table between it and the last step can be fifty rows long. */
export function NewtonOutcome({ findings }: { readonly findings: readonly Finding[] }): ReactElement {
  useAnnouncement(useSpokenFindings(findings));
  return (
    <Panel testID="newton-outcome">
      <Findings findings={findings} />
    </Panel>
  );
}
