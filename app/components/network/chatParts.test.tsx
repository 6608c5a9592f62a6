import { fireEvent, render, screen } from '@testing-library/react-native';
import '~/locales/i18n';
import { tap } from '../../../test/phone/tap';
import { Bubble } from './Bubble';
import { Composer } from './Composer';

jest.mock('../Icon', () => ({
  Icon: ({ name }) => jest.requireActual('react').createElement('Icon', { testID: name }),
}));

test('on a phone Enter makes a new line, and only the button sends', async () => {
  const onSend = jest.fn();
  render(<Composer text={' Hello\n'} onChange={() => {}} onSend={onSend} />);
  fireEvent(screen.getByLabelText('Message'), 'keyPress', { nativeEvent: { key: 'Enter' } });
  expect(onSend).not.toHaveBeenCalled();
  await tap(screen.getByRole('button', { name: 'Send' }));
  expect(onSend.mock.calls).toEqual([['Hello']]);
});

test.each([
  [1799, null, false],
  [2000, '2,000 / 2,000', false],
  [2001, 'Use at most 2,000 characters. 2,001 / 2,000', true],
])('with %i characters the counter reads %s', (length, counter, disabled) => {
  render(<Composer text={'x'.repeat(length)} onChange={() => {}} onSend={() => {}} />);
  expect(screen.queryByText(counter ?? /2,000/) !== null).toBe(counter !== null);
  expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
});

test.each([
  [{ localState: 'queued' }, 'Waiting to send', 'clock-outline', false],
  [{ localState: 'failed' }, 'Not sent', 'alert-circle', true],
  [{ localState: 'failed', refusal: 'Closed.' }, 'Not sent · Closed.', 'alert-circle', false],
  [{ position: 1 }, '09:12 · Sent', 'check', false],
  [{ position: 1, deliveredAt: 'then' }, '09:12 · Delivered', 'check-all', false],
  [{ position: 1, readAt: 'then' }, '09:12 · Read', 'check-all', false],
])('a message that is %j says "%s"', (fields, caption, icon, offersRetry) => {
  render(<Bubble message={{ body: 'Hello', ...fields }} isOwn time="09:12" onRetry={() => {}} />);
  expect(screen.getByText(caption)).toBeOnTheScreen();
  expect(screen.getByTestId(icon)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' }) !== null).toBe(offersRetry);
});
