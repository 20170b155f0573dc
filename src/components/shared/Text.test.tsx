import { act, screen } from '@testing-library/react-native';

import { i18n } from '../../i18n';
import { renderScreen } from '../../testing';
import { Text } from '.';

afterEach(() => act(() => i18n.changeLanguage('en')));

async function renderTruncatedText(text: string, language: string): Promise<void> {
  await act(() => i18n.changeLanguage(language));
  renderScreen(
    <Text testID="text" numberOfLines={1}>
      {text}
    </Text>,
  );
}

test.each([
  ['ar', 'Riverton Couriers', 'ltr'],
  ['ar', 'الإعدادات', 'rtl'],
  ['en', 'العربية', 'ltr'],
])('in %s, the truncated text "%s" is written %s', async (language, text, expected) => {
  await renderTruncatedText(text, language);

  expect(await screen.findByTestId('text')).toHaveStyle({ writingDirection: expected });
});
