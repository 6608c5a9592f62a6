import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { MapPage } from './MapPage';

const mockPost = jest.fn();
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: (text) => mockPost(JSON.parse(text)) }));
      return <View {...props} />;
    },
  };
});

const handlers = { onDrawn: jest.fn(), onPlace: jest.fn(), onLevel: jest.fn(), onCannotDraw: jest.fn() };
const scene = { venue: { levels: [{ number: -1 }, { number: 0 }, { number: 1 }] }, level: 0, pin: null };
const page = (shown, models = []) => (
  <MapPage title="Venue map" scene={shown} models={models} {...handlers} />
);
const webView = () => screen.getByLabelText('Venue map');
const pageSays = (message) =>
  fireEventAsync(webView(), 'message', { nativeEvent: { data: JSON.stringify(message) } });

beforeEach(() => jest.clearAllMocks());

test('a page that is late gets the latest scene, and after that only changes', async () => {
  await renderAsync(page(scene));
  await screen.rerenderAsync(page({ ...scene, level: 1 }));
  expect(mockPost).not.toHaveBeenCalled();

  await pageSays({ type: 'ready' });
  await screen.rerenderAsync(page({ ...scene, level: 1 }));
  await screen.rerenderAsync(page({ ...scene, level: 2 }));
  expect(mockPost.mock.calls.flat()).toEqual([
    { type: 'show', scene: { ...scene, level: 1 } },
    { type: 'change', changes: { level: 2 } },
  ]);
});

test('a page gets each model once, just before the first scene that shows its level', async () => {
  const models = ['basement', 'ground', 'upstairs'];
  const sent = () => mockPost.mock.calls.splice(0).map(([{ type, glb }]) => glb ?? type);
  await renderAsync(page(scene, models));
  await pageSays({ type: 'ready' });
  expect(sent()).toEqual(['ground', 'show']);

  await screen.rerenderAsync(page({ ...scene, level: 'all' }, models));
  expect(sent()).toEqual(['basement', 'upstairs', 'change']);

  await screen.rerenderAsync(page(scene, ['basement', 'revised', 'upstairs']));
  expect(sent()).toEqual(['revised', 'change']);

  await pageSays({ type: 'contextLost' });
  await pageSays({ type: 'ready' });
  expect(sent()).toEqual(['revised', 'show']);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'after %s a new WebView gets the whole scene',
  async (death) => {
    await renderAsync(page(scene));
    await pageSays({ type: 'ready' });
    const killed = webView();
    await fireEventAsync(killed, death);
    expect(webView() === killed).toBe(false);

    await pageSays({ type: 'ready' });
    expect(mockPost).toHaveBeenNthCalledWith(2, { type: 'show', scene });
  },
);

test('a page that keeps dying is given up', async () => {
  await renderAsync(page(scene));
  for (let death = 0; death < 3; death++) await pageSays({ type: 'contextLost' });
  expect(handlers.onCannotDraw).not.toHaveBeenCalled();
  await pageSays({ type: 'contextLost' });
  expect(handlers.onCannotDraw).toHaveBeenCalled();
});

test('only well-formed messages reach the screen', async () => {
  await renderAsync(page(scene));
  await pageSays({ type: 'placeTapped', placeId: 12 });
  await pageSays({ type: 'placeTapped', placeId: 'hall2' });
  expect(handlers.onPlace.mock.calls).toEqual([['hall2']]);
});

test('the WebView loads its own page and nothing else', async () => {
  await renderAsync(page(scene));
  const mayLoad = (url) => webView().props.onShouldStartLoadWithRequest({ url });
  expect(['about:blank', 'https://example.org/'].map(mayLoad)).toEqual([true, false]);
});
