import { parseRational } from '@curve-sketch/core/input';
import { ZERO } from '@curve-sketch/core/number';
import { newtonPicture, wholePicture } from '@curve-sketch/core/plot';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { type ScreenProps } from '../../../navigation/routes';
import { Button, IconButton, Screen, useIsWide, useMessages } from '../../../ui';
import { ZoomablePicture } from '../../../ui/graph';
import { Definition, type StudiedFunction, WithFunction } from '../../../ui/studied';
import { Commentary } from './Commentary';
import { lessonFrom } from './lesson';
import { messages } from './messages';
import { StartChooser } from './StartChooser';
import { offersFor } from './starts';

const PLOT_SHARE = 0.4;
const LEAST_PLOT_HEIGHT = 210;

function NewtonCoach({ analysis, route, navigation }: StudiedFunction & ScreenProps<'NewtonCoach'>): ReactElement {
  const t = useMessages(messages);
  const isWide = useIsWide();
  const height = Math.max(LEAST_PLOT_HEIGHT, PLOT_SHARE * useWindowDimensions().height);
  const { start } = route.params;

  const offers = useMemo(() => offersFor(analysis), [analysis]);
  const lesson = useMemo(() => {
    const parsed = parseRational(String(start ?? ''));
    return lessonFrom(analysis, parsed.ok ? parsed.value : (offers[0]?.start ?? ZERO));
  }, [analysis, offers, start]);

  const [progress, setProgress] = useState({ lesson, tangents: 0 });
  const tangents = progress.lesson === lesson ? progress.tangents : 0;
  const goTo = (next: number): void => setProgress({ lesson, tangents: next });
  const choose = useCallback(
    (chosen: string) => {
      setProgress((known) => ({ ...known, tangents: 0 }));
      navigation.setParams({ start: chosen });
    },
    [navigation],
  );

  const whole = useMemo(() => wholePicture(analysis), [analysis]);
  const picture = useMemo(() => newtonPicture(whole, lesson.run, tangents), [whole, lesson, tangents]);
  const caption = tangents === 0 ? t('atStart') : t('progress', { drawn: tangents, count: lesson.count });
  const plot = <ZoomablePicture picture={picture} caption={caption} />;

  const isOver = tangents === lesson.count;
  const actions = lesson.count > 0 && (
    <>
      <IconButton
        testID="newton-previous"
        icon={ChevronLeft}
        label={t('previous')}
        disabled={tangents === 0}
        onPress={() => goTo(tangents - 1)}
      />
      <Button
        testID="newton-next"
        kind={isOver ? 'secondary' : 'primary'}
        label={t(isOver ? 'again' : tangents === 0 ? 'first' : 'next')}
        onPress={() => goTo(isOver ? 0 : tangents + 1)}
        style={{ flexBasis: 0 }}
      />
      <IconButton
        testID="newton-last"
        icon={ChevronsRight}
        label={t('last')}
        disabled={isOver}
        onPress={() => goTo(lesson.count)}
      />
    </>
  );

  return (
    <Screen testID="newton-coach" actions={actions} aside={plot}>
      <View>
        <Definition cubic={analysis.cubic} size={isWide ? undefined : 17} />
        {!isWide && <View style={{ height }}>{plot}</View>}
        <Commentary analysis={analysis} lesson={lesson} tangents={tangents} />
      </View>
      <StartChooser offers={offers} onChoose={choose} />
    </Screen>
  );
}

export default function NewtonCoachScreen(props: ScreenProps<'NewtonCoach'>): ReactElement {
  return <WithFunction f={props.route.params?.f}>{(studied) => <NewtonCoach {...studied} {...props} />}</WithFunction>;
}
