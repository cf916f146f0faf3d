import { getGoalRatio, getMetricRatio } from './snapshot-content';
import type { HexColor, HexGradient, WidgetEntry, WidgetPalette } from './snapshot-types';

// The rings are SVG text because an Android widget can draw nothing else; the previews use the same text.

const STROKE_WIDTH = 10;
const OUTER_RADIUS = 40;
const INNER_RADIUS = 27;

/** A glow is layered strokes, since the widget's SVG renderer has no filters. */
const GLOW_WIDTHS = [20, 17.5, 15, 12.5];

type Ring = { radius: number; ratio: number; paint: string; hasGlow: boolean; trackOpacity: number };

function createRing({ radius, ratio, paint, hasGlow, trackOpacity }: Ring): string {
  const circle = `cx="50" cy="50" r="${radius}" fill="none" stroke="${paint}" transform="rotate(-90 50 50)"`;
  const track = `<circle ${circle} stroke-width="${STROKE_WIDTH}" stroke-opacity="${trackOpacity}"/>`;
  if (ratio === 0) return track;

  const circumference = 2 * Math.PI * radius;
  const arc = `${circle} stroke-linecap="round" stroke-dasharray="${ratio * circumference} ${circumference}"`;
  const glow = hasGlow
    ? GLOW_WIDTHS.map((width) => `<circle ${arc} stroke-width="${width}" stroke-opacity="0.05"/>`)
    : [];
  return [track, ...glow, `<circle ${arc} stroke-width="${STROKE_WIDTH}"/>`].join('');
}

function createDocument(content: string, hasGlow: boolean): string {
  const viewBox = hasGlow ? '0 0 100 100' : '4 4 92 92';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

/** Returns the minutes ring around the questions ring. `idPrefix` must differ between copies mounted together. */
export function createRingsSvg({ minutes, questions }: WidgetEntry, palette: WidgetPalette, idPrefix: string): string {
  function createGradientRing(radius: number, ratio: number, [startColor, endColor]: HexGradient): string {
    const id = `${idPrefix}${radius}`;
    const stops = `<stop offset="0" stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>`;
    const ring = createRing({ radius, ratio, paint: `url(#${id})`, hasGlow: palette.isDark, trackOpacity: 0.16 });
    return `<defs><linearGradient id="${id}">${stops}</linearGradient></defs>${ring}`;
  }

  const minutesRing = createGradientRing(OUTER_RADIUS, getMetricRatio(minutes), palette.minutesGradient);
  const questionsRing = createGradientRing(INNER_RADIUS, getMetricRatio(questions), palette.questionsGradient);
  return createDocument(questions.goal > 0 ? minutesRing + questionsRing : minutesRing, palette.isDark);
}

/** Returns the Lock Screen's single ring, which fills with the whole daily goal. */
export function createGoalRingSvg(entry: WidgetEntry, color: HexColor): string {
  const ratio = getGoalRatio(entry);
  const ring = createRing({ radius: OUTER_RADIUS, ratio, paint: color, hasGlow: false, trackOpacity: 0.25 });
  return createDocument(ring, false);
}
