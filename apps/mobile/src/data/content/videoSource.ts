import { videoAddress } from '@curve-sketch/content/documents';
import { backendAddress } from './backendAddress';
import { bundledClips } from './bundledClips';

/** An address, or the number under which Metro has bundled a starter clip. */
export const videoSourceFor = (videoUrl: string): string | number =>
  backendAddress === null ? (bundledClips[videoUrl] ?? videoUrl) : videoAddress(videoUrl, backendAddress);
