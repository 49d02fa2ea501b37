import { APP_PREFIX, tabs } from '../../navigation/routes';
import { webAppAddress } from './destination';

export interface Link {
  readonly kind: 'webLink' | 'appLink';
  readonly url: string;
}

/** Messengers end a link at a bracket or an asterisk, which `encodeURIComponent` leaves as they are. */
const encoded = (text: string): string =>
  encodeURIComponent(text).replace(/[()*!']/g, (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`);

/** Links to the overview of a term. */
export function linksTo(term: string): Link[] {
  const path = `${tabs.AnalyseTab.paths.Overview}?f=${encoded(term)}`;
  const inApp: Link = { kind: 'appLink', url: APP_PREFIX + path };
  return webAppAddress === null ? [inApp] : [{ kind: 'webLink', url: `${webAppAddress}/${path}` }, inApp];
}
