import { type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { ButtonsGrow } from '../Button';
import { Text } from '../Text';
import { sizes, space, useTheme } from '../theme';

interface DialogProps {
  readonly title: string;
  /** Called for Escape and for Android's back button. */
  readonly onClose: () => void;
  readonly actions: ReactNode;
  readonly children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, actions, children }: DialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <View testID="dialog" style={[styles.dialog, { backgroundColor: colors.page, borderColor: colors.rule }]}>
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {children}
            <View style={styles.actions}>
              <ButtonsGrow value>{actions}</ButtonsGrow>
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.l },
  dialog: { width: '100%', maxWidth: 420, gap: space.m, padding: space.l, borderRadius: sizes.radius, borderWidth: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, marginTop: space.s },
});
