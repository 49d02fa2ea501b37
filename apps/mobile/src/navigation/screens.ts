import { type ComponentType } from 'react';
import { InputScreen } from '../features/input/InputScreen';
import { lazyScreen } from './lazyScreen';
import { type RouteName, type ScreenProps } from './routes';

/** Only the first screen is part of the first download. */
export const screens: { readonly [Name in RouteName]?: ComponentType<ScreenProps<Name>> } = {
  Input: InputScreen,

  // Analysis

  // Graph

  // Exercises

  // Explanations and More
};
