// The one way to ECharts, so that it is a download of its own and is not evaluated at start.
export { Explorer } from './Explorer';
export { StillPlot } from './StillPlot';
export { ZoomablePlot } from './ZoomablePlot';
