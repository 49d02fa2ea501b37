import { createHash } from 'node:crypto';

/** For every reply. The policy of anything but a page allows nothing. */
export const BASE_HEADERS = {
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
} as const;

const inlineScriptHashes = (html: string): string[] =>
  [...html.matchAll(/<script\b[^>]*>([\s\S]*?)<\/script>/g)]
    .map(([, code = '']) => code)
    .filter((code) => code !== '')
    .map((code) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`);

/** Scripts and requests stay on this origin. Only a video may come from elsewhere, since the author can link one. */
export const pagePolicy = (html: string): string =>
  [
    "default-src 'none'",
    ["script-src 'self'", ...inlineScriptHashes(html)].join(' '),
    // react-native-web and ECharts write their styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self'",
    "media-src 'self' https: http:",
    "connect-src 'self'",
    "manifest-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

/** For pages, and for scripts, because a service worker runs under the policy that its own file came with. */
export const pageHeaders = (html: string): Record<string, string> => ({
  ...BASE_HEADERS,
  'content-security-policy': `${pagePolicy(html)}; frame-ancestors 'none'`,
  'referrer-policy': 'no-referrer',
  'cross-origin-opener-policy': 'same-origin',
});
