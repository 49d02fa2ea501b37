import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../data/connectivity';
import { useStore } from '../../../store';
import {
  announce,
  Button,
  Icon,
  lazyModule,
  Loading,
  sizes,
  space,
  Text,
  Touchable,
  useMessages,
  useTheme,
} from '../../../ui';
import { messages } from '../messages';

const player = lazyModule(() => import('./Player'));

interface VideoAreaProps {
  readonly videoUrl: string;
  readonly title: string;
}

/** Nothing is asked of a video's host, and no player is loaded, until the student chooses to play. */
export function VideoArea({ videoUrl, title }: VideoAreaProps): ReactElement {
  const t = useMessages(messages);
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [state, setState] = useState<'waiting' | 'playing' | 'failed'>('waiting');
  const Player = useStore(player.loaded)?.Player;

  const fail = useCallback(() => {
    setState('failed');
    announce(t('videoFailed'));
  }, [t]);
  const play = (): void => {
    setState('playing');
    player.load().catch(fail);
  };

  const content = (): ReactElement => {
    // What has already been buffered plays on when the connection drops.
    if (state === 'playing')
      return Player ? <Player videoUrl={videoUrl} title={title} onFailure={fail} /> : <Loading />;
    if (!isOnline) {
      return (
        <View style={styles.centre}>
          <Icon as={WifiOff} color="quiet" size={28} />
          <Text tone="quiet" style={styles.text}>
            {t('videoOffline')}
          </Text>
        </View>
      );
    }
    if (state === 'failed') {
      return (
        <View style={styles.centre}>
          <Icon as={VideoOff} color="quiet" size={28} />
          <Text tone="quiet" style={styles.text}>
            {t('videoFailed')}
          </Text>
          <Button kind="secondary" label={t('retry')} onPress={play} />
        </View>
      );
    }
    return (
      <Touchable label={t('play')} testID="play-video" onPress={play} style={styles.centre}>
        <View style={[styles.disc, { backgroundColor: colors.ink }]}>
          <Icon as={Play} color="page" size={26} />
        </View>
        <Text variant="strong" style={styles.text}>
          {t('play')}
        </Text>
      </Touchable>
    );
  };

  return (
    <View testID="video" style={[styles.area, { backgroundColor: colors.panel }]}>
      <View style={styles.strut} />
      {content()}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexDirection: 'row', borderRadius: sizes.radius },
  // Holds the area at 16:9, yet lets large text make it taller.
  strut: { width: '100%', aspectRatio: 16 / 9, marginRight: '-100%' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.s, padding: space.l },
  disc: { width: 60, height: 60, borderRadius: 30, alignItems: 'center', justifyContent: 'center', paddingLeft: 3 },
  text: { textAlign: 'center' },
});
