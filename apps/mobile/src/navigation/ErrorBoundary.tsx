import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, column, EmptyState, useMessages, useTheme } from '../ui';
import { messages } from './messages';

function Failure({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  const t = useMessages(messages);
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={[column, styles.content]}>
      <EmptyState testID="failure" icon={TriangleAlert} title={t('failed')} message={t('failedAdvice')}>
        <Button label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

/** Each screen has its own, so Back and the tabs still work when one fails. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? <Failure onRetry={() => this.setState({ hasFailed: false })} /> : this.props.children;
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
