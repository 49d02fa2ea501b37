import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Panel, sizes, space, useFontScale } from '../../ui';
import { Formula } from '../../ui/formula';
import { previewOf } from './previewOf';
import { type Draft } from './useDraft';

/** Room for two lines or a fraction, so that the fields below stay still while the student types. */
const HEIGHT = 88;

export const Preview = memo(function Preview({ draft }: { readonly draft: Draft }): ReactElement {
  const claim = useMemo(() => previewOf(draft), [draft]);
  return (
    <Panel style={[styles.panel, { minHeight: HEIGHT * useFontScale() }]}>
      <Formula
        claim={claim}
        size={sizes.previewFormula}
        color={draft.cubic ? 'ink' : 'quiet'}
        align="center"
        testID="preview"
      />
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', paddingVertical: space.xs, paddingHorizontal: space.s },
});
