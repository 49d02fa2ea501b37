import { type Language, usualLocale } from '@curve-sketch/language/catalogue';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/App';
import { setSetting } from '../../src/data/settings';

/** Starts the whole app as a link to `path` would, such as `/analyse?f=x^3`. */
export async function renderApp(path = '/', { language = 'en' }: { language?: Language } = {}): Promise<void> {
  setSetting('language', language);
  setSetting('decimalSeparator', usualLocale(language).decimalSeparator);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`curvesketch:/${path}`);
  await render(<App />);
  await screen.findByTestId('tab-analyse');
}
