import { type SchoolOptions } from '@curve-sketch/core/steps';
import { useMemo } from 'react';
import { useSetting } from '../../data/settings';

/** Only the settings that the steps depend on, so that no other one has them built again. */
export function useSchoolOptions(): SchoolOptions {
  const quadratic = useSetting('quadratic');
  const division = useSetting('division');
  const extremumTest = useSetting('extremumTest');
  return useMemo(() => ({ quadratic, division, extremumTest }), [quadratic, division, extremumTest]);
}
