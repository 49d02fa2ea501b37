// Only the package's root resolves to its web files.
export { SvgChart, SVGRenderer } from '@wuba/react-native-echarts';
export { PLOT_FONTS as fontFamily } from '@curve-sketch/core/plot';
