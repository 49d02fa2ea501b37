import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Screen, ScreenList, space, Text, Touchable, useTheme } from '../../ui';
import { libraries, texts } from './licences.json';

function Library({ name, licence, text }: (typeof libraries)[number]): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={[styles.library, { borderColor: colors.rule }]}>
      <Touchable
        label={`${name}, ${licence}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.head}
      >
        <View style={styles.name}>
          <Text>{name}</Text>
          <Text variant="caption" tone="quiet">
            {licence}
          </Text>
        </View>
        <Icon as={isOpen ? ChevronUp : ChevronDown} color="outline" size={20} />
      </Touchable>
      {isOpen && (
        <Text selectable variant="caption" tone="quiet" style={styles.text}>
          {texts[text]}
        </Text>
      )}
    </View>
  );
}

export default function LicencesScreen(): ReactElement {
  return (
    <Screen scroll={false}>
      <ScreenList
        data={libraries}
        keyExtractor={({ name }) => name}
        initialNumToRender={14}
        renderItem={({ item }) => <Library {...item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  library: { borderBottomWidth: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.s },
  name: { flex: 1 },
  text: { paddingBottom: space.l },
});
