import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ListRow } from './ListRow';

const TITLE = 'Rectifier module 2 has failed at the north gate rooftop';

test.each([
  [1, 3],
  [2, undefined],
])('at fontScale=%s the title has numberOfLines=%s', (fontScale, expected) => {
  render(<ListRow title={TITLE} />);

  act(() =>
    Dimensions.set({
      window: { width: 360, height: 740, scale: 2, fontScale },
    }),
  );

  expect(screen.getByText(TITLE).props.numberOfLines).toBe(expected);
});
