import { starterDocuments } from '@curve-sketch/content/starter';
import { type ContentSource } from './source';

export const bundledSource: ContentSource = { get: async (key) => starterDocuments[key] };
