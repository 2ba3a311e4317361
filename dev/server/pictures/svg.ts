export const WIDTH = 1120;
export const HEIGHT = 700;

type Attributes = Record<string, string | number>;
/** SVG text, in lists nested to any depth. */
export type Markup = string | Markup[];
type GradientStop = [offset: number, colour: string, opacity?: number];

function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

export function drawElement(
  tag: string,
  attributes: Attributes,
  children: Markup = '',
): string {
  const attributeText = Object.entries(attributes)
    .map(
      ([name, value]) =>
        ` ${name}="${typeof value === 'number' ? Number(value.toFixed(3)) : value}"`,
    )
    .join('');
  return `<${tag}${attributeText}>${joinMarkup(children)}</${tag}>`;
}

export function drawCircle(
  cx: number,
  cy: number,
  r: number,
  fill: string,
  opacity = 1,
): string {
  return drawElement('circle', {cx, cy, r, fill, 'fill-opacity': opacity});
}

export function drawRect(
  [x, y, width, height]: [number, number, number, number],
  fill: string,
  opacity = 1,
): string {
  return drawElement('rect', {
    x,
    y,
    width,
    height,
    fill,
    'fill-opacity': opacity,
  });
}

export function fillPath(d: string, fill: string, opacity = 1): string {
  return drawElement('path', {d, fill, 'fill-opacity': opacity});
}

export function strokePath(
  d: string,
  stroke: string,
  width: number,
  opacity = 1,
): string {
  return drawElement('path', {
    d,
    stroke,
    fill: 'none',
    'stroke-width': width,
    'stroke-opacity': opacity,
  });
}

function drawStops(stops: GradientStop[]): Markup {
  return stops.map(([offset, colour, opacity = 1]) =>
    drawElement('stop', {
      offset,
      'stop-color': colour,
      'stop-opacity': opacity,
    }),
  );
}

export function defineVerticalGradient(
  id: string,
  stops: GradientStop[],
): string {
  return drawElement('linearGradient', {id, x2: 0, y2: 1}, drawStops(stops));
}

export function defineRadialGradient(
  id: string,
  stops: GradientStop[],
): string {
  return drawElement('radialGradient', {id}, drawStops(stops));
}

/** Blends two `#rrggbb` colours. An `amount` of 0 gives `from` and 1 gives `to`. */
export function mixColours(from: string, to: string, amount: number): string {
  const channels = [1, 3, 5].map(offset => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * amount)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Returns evenly spaced values from `from` to `to`, both included, about `step` apart. */
export function listSteps(from: number, to: number, step: number): number[] {
  const stepCount = Math.max(1, Math.round(Math.abs(to - from) / step));
  return Array.from(
    {length: stepCount + 1},
    (_, index) => from + ((to - from) * index) / stepCount,
  );
}
