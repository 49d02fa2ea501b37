export { Definition } from './Definition';
export { useSchoolOptions } from './useSchoolOptions';
export { type StudiedFunction, WithFunction } from './WithFunction';
