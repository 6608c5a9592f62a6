import { render, screen } from '@testing-library/react-native';
import { tap } from '../../test/phone/tap';
import { Tappable } from './Tappable';

test.each([
  [{}, 2],
  [{ repeats: true }, 4],
])('with %j, a triple tap and a later tap act %i times', async (props, times) => {
  const onPress = jest.fn();
  render(<Tappable {...props} onPress={onPress} />);
  for (const pause of [1000, 150, 150, 300]) await tap(screen.getByRole('button'), pause);
  expect(onPress).toHaveBeenCalledTimes(times);
});
