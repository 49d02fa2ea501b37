import { type View } from '@curve-sketch/core/plot';
import { type ViewProps, type ViewStyle } from 'react-native';
import { type Camera } from './camera';

/** What the web adds to the plot: the wheel, the keyboard and hints to the browser. Phones need none of it. */
export const desktopHandlers: (camera: Camera, currentView: () => View) => ViewProps = () => ({});

export const surfaceStyle: ViewStyle = {};
export const sheetStyle: ViewStyle = {};
