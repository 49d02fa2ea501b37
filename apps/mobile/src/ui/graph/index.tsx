import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Loading } from '../EmptyState';
import { lazyModule, useLazyModule } from '../lazyModule';
import { type GraphProps, type InteractiveGraphProps, type ZoomablePictureProps } from './props';

const plots = lazyModule(() => import('./plots'));

/** A still picture as wide as its column. It holds its place while the chart loads. */
export function Graph({ height = 220, ...props }: GraphProps & { readonly height?: number }): ReactElement {
  const loaded = useLazyModule(plots);
  return <View style={{ height, alignSelf: 'stretch' }}>{loaded && <loaded.StillPlot {...props} />}</View>;
}

/** Fills its parent with a graph to pan, zoom and tap, and the list of its points. */
export function InteractiveGraph(props: InteractiveGraphProps): ReactElement {
  const loaded = useLazyModule(plots);
  return loaded ? <loaded.Explorer {...props} /> : <Loading />;
}

/** Fills its parent with any picture, to pan and zoom. A new picture brings its own range. */
export function ZoomablePicture(props: ZoomablePictureProps): ReactElement {
  const loaded = useLazyModule(plots);
  return loaded ? <loaded.ZoomablePlot {...props} /> : <Loading />;
}
