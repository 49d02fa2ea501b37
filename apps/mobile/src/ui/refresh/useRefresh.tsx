import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { refreshContent } from '../../data/content';
import { Button, IconButton } from '../Button';
import { useMessages } from '../locale';
import { showToast } from '../overlays/toast';
import { useTheme } from '../theme';
import { messages } from './messages';

interface Refresh {
  /** Pull-to-refresh, which the web does not have. */
  readonly control: ScrollViewProps['refreshControl'];
  readonly headerButton: ReactElement;
  /** For an empty state. */
  readonly button: ReactElement;
}

/** The ways to fetch the author's content now. Each tells the student how it went. */
export function useRefresh(): Refresh {
  const t = useMessages(messages);
  const { colors } = useTheme();
  const [isBusy, setBusy] = useState(false);

  const refresh = useCallback(() => {
    if (isBusy) return;
    setBusy(true);
    void refreshContent().then((outcome) => {
      setBusy(false);
      showToast(t(outcome));
    });
  }, [isBusy, t]);

  return useMemo(() => {
    // Dimmed but not disabled, which would take the keyboard's focus away.
    const button = {
      label: t('refresh'),
      icon: RefreshCw,
      onPress: refresh,
      'aria-busy': isBusy,
      style: isBusy && { opacity: 0.4 },
    };
    return {
      control:
        Platform.OS === 'web' ? undefined : (
          <RefreshControl
            refreshing={isBusy}
            onRefresh={refresh}
            tintColor={colors.outline}
            colors={[colors.accent]}
            progressBackgroundColor={colors.panel}
          />
        ),
      headerButton: <IconButton {...button} testID="refresh" />,
      button: <Button {...button} kind="secondary" />,
    };
  }, [t, refresh, isBusy, colors]);
}
