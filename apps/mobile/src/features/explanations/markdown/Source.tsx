import { type ReactElement } from 'react';
import { Panel, Text } from '../../../ui';
import { spans } from './Inlines';

export const Source = ({ text }: { readonly text: string }): ReactElement => (
  <Panel>
    <Text variant="caption" style={spans.code}>
      {text}
    </Text>
  </Panel>
);
