import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

interface Pixel {
  x: number;
  y: number;
}

const MOVES_IN_A_GESTURE = 4;

export async function middleOf(element: Locator): Promise<Pixel> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not shown.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The 3D picture, as a person sees and touches it. */
export function mapOn(page: Page) {
  const frame = page.frameLocator('iframe');
  const canvas = frame.locator('canvas');

  const frames = (count: number) =>
    canvas.evaluate(async (_canvas, left) => {
      while (left-- > 0) await new Promise(requestAnimationFrame);
    }, count);

  return {
    canvas,
    frames,
    labels: frame.locator('.label'),
    pin: frame.locator('.pin'),
    label: (text: string) => frame.getByText(text, { exact: true }),

    async atRest() {
      await frames(3);
      await frame.locator('canvas[aria-busy=false]').waitFor();
    },

    async colourAt({ x, y }: Pixel): Promise<number[]> {
      const picture = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
      return [...(await sharp(picture).removeAlpha().raw().toBuffer())];
    },

    /** Each finger goes from its first pixel to its second. */
    async touch(...fingers: [Pixel, Pixel][]) {
      const input = await page.context().newCDPSession(page);
      for (let move = 0; move <= MOVES_IN_A_GESTURE; move++) {
        const share = move / MOVES_IN_A_GESTURE;
        await input.send('Input.dispatchTouchEvent', {
          type: move === 0 ? 'touchStart' : 'touchMove',
          touchPoints: fingers.map(([from, to], id) => ({
            id,
            x: from.x + (to.x - from.x) * share,
            y: from.y + (to.y - from.y) * share,
          })),
        });
      }
      await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },

    /** Gives a function that lists the draw calls of each frame from now on, counted at WebGL itself. */
    async watchDrawCalls(): Promise<() => Promise<number[]>> {
      const counts = await canvas.evaluateHandle(() => {
        const perFrame: number[] = [];
        const gl = WebGL2RenderingContext.prototype;
        for (const name of [
          'clear',
          'drawArrays',
          'drawElements',
          'drawArraysInstanced',
          'drawElementsInstanced',
        ] as const) {
          const original = gl[name];
          gl[name] = function (...values: number[]) {
            perFrame.push(name === 'clear' ? 0 : (perFrame.pop() ?? 0) + 1);
            Reflect.apply(original, this, values);
          };
        }
        return perFrame;
      });
      return () => counts.jsonValue();
    },
  };
}

/** An init script can reach a sandboxed frame too late, so this one goes into the frame's own HTML. */
export async function reloadWithoutWebGl(page: Page): Promise<void> {
  await page.addInitScript(`{
    const { setAttribute } = Element.prototype;
    const noContext = '<body><script>HTMLCanvasElement.prototype.getContext = () => null</script>';
    HTMLIFrameElement.prototype.setAttribute = function (name, value) {
      setAttribute.call(this, name, String(value).replace('<body>', noContext));
    };
  }`);
  await page.reload();
}
