import { screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { renderScreen } from '../../testing';
import { Tag, Text, TitleRow } from '.';

test.each([
  [1, 'row'],
  [2, 'column'],
])('at 390 dp and fontScale=%d, the title and its chip form a %s', async (fontScale, expected) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

  renderScreen(
    <View testID="parent">
      <TitleRow trailing={<Tag label="Assigned" />}>
        <Text>R-2041</Text>
      </TitleRow>
    </View>,
  );

  const [, titleRow] = (await screen.findByTestId('parent')).findAll((node) => String(node.type) === 'View');
  expect(titleRow).toHaveStyle({ flexDirection: expected });
});
