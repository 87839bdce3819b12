import { ringFor } from '../../app/Planner/dial/layout/geometry';
import { numeralRadius } from '../../app/Planner/dial/layout/numerals';
import { shieldGone } from './taps';

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Every arc's accessibility label, in the order that a screen reader meets them. */
export const arcs = (page) => page.getByTestId('dial').getByRole('button', { name: /, lane \d/ });

export const arcLabels = (page) =>
  arcs(page).evaluateAll((all) => all.map((arc) => arc.getAttribute('aria-label')));

export const arc = (page, label) => page.getByTestId('dial').getByLabel(label);

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger on the dial, through real touch events. Times are `HH:mm`; radii are for a 370 dp dial. */
export async function fingerOn(page, { hours = 24 } = {}) {
  const dial = page.getByTestId('dial');
  const centre = await centreOf(dial);
  const ring = ringFor((await dial.boundingBox()).width);
  const scale = ring.outer / 152;
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position = centre;

  const polar = (turns, radius) => ({
    x: centre.x + radius * Math.sin(turns * 2 * Math.PI),
    y: centre.y - radius * Math.cos(turns * 2 * Math.PI),
  });
  const at = (time, radius = 110) => polar(minutesOf(time) / (hours * 60), radius * scale);
  const pointOf = (place) => (typeof place === 'string' ? at(place) : place);

  const finger = {
    at,
    /** On the numerals. */
    rim: (time) => polar(minutesOf(time) / (hours * 60), numeralRadius(ring)),
    centre,
    send,
    async down(place) {
      await shieldGone(page);
      position = pointOf(place);
      await send('touchStart', [position]);
    },
    async hold(place) {
      await finger.down(place);
      await page.waitForTimeout(450);
      await page.getByTestId('veil').waitFor({ state: 'attached' });
    },
    async moveTo(place) {
      position = pointOf(place);
      await send('touchMove', [position]);
    },
    /** Goes round the dial by so many minutes, keeping its distance from the centre. */
    async turn(minutes, steps = Math.max(4, Math.ceil(Math.abs(minutes) / 30))) {
      const [x, y] = [position.x - centre.x, position.y - centre.y];
      for (let step = 1; step <= steps; step++) {
        const turns = Math.atan2(x, -y) / (2 * Math.PI) + ((minutes / (hours * 60)) * step) / steps;
        await finger.moveTo(polar(turns, Math.hypot(x, y)));
      }
    },
    /** Goes in a straight line. */
    async slideTo(place, steps = 6) {
      const [from, to] = [position, pointOf(place)];
      for (let step = 1; step <= steps; step++) {
        const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / steps;
        await finger.moveTo({ x: along('x'), y: along('y') });
      }
    },
    up: () => send('touchEnd', []),
    /** Looks before it lets go, as a last move made at once would be the finger's rolling off. */
    async drop() {
      await page.waitForTimeout(200);
      await finger.up();
    },
    async tap(place) {
      await shieldGone(page);
      const { x, y } = pointOf(place);
      await page.touchscreen.tap(x, y);
    },
    /** A long-press that goes straight on. */
    async drag(place, minutes) {
      await finger.hold(place);
      await finger.turn(minutes);
      await finger.drop();
    },
    async select(place) {
      await finger.hold(place);
      await finger.up();
    },
    async dragHandle(end, minutes) {
      await finger.down(await centreOf(page.getByTestId(`${end}-handle`)));
      await finger.turn(minutes);
      await finger.drop();
    },
  };
  return finger;
}
