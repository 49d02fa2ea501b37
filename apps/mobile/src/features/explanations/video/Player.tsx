import { useNavigation } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { videoSourceFor } from '../../../data/content/videoSource';
import { sizes } from '../../../ui';

interface PlayerProps {
  readonly videoUrl: string;
  readonly title: string;
  readonly onFailure: () => void;
}

export function Player({ videoUrl, title, onFailure }: PlayerProps): ReactElement {
  const player = useVideoPlayer(videoSourceFor(videoUrl));
  const navigation = useNavigation();

  useEffect(() => player.play(), [player]);
  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);
  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => status === 'error' && onFailure());
    return () => subscription.remove();
  }, [player, onFailure]);

  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      aria-label={title}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%', borderRadius: sizes.radius },
});
