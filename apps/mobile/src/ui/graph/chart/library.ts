// The package's root would pull in Skia.
export { default as SvgChart, SVGRenderer } from '@wuba/react-native-echarts/svgChart';

/** The chart turns this into Helvetica on iOS; on Android it is Roboto. */
export const fontFamily = 'sans-serif';
