import type { WidgetMetric } from './snapshot-types';

const VALUE_FONT_SIZE = 20;
const CAPTION_FONT_SIZE = 12.5;

/** Nunito's character widths, in ems: a digit's, and the mean of a caption's. */
const DIGIT_WIDTH = 0.6;
const CAPTION_CHARACTER_WIDTH = 0.48;

/**
 * Returns the font sizes, at most `maxScale` times the regular ones, at which `metric` fits one line of `width`.
 * It estimates, because an Android widget cannot measure text.
 */
export function getMetricFontSizes(
  { value, caption }: WidgetMetric,
  width: number,
  maxScale: number,
): { valueSize: number; captionSize: number } {
  const valueWidth = String(value).length * DIGIT_WIDTH * VALUE_FONT_SIZE;
  const captionWidth = (caption.length + 1) * CAPTION_CHARACTER_WIDTH * CAPTION_FONT_SIZE;
  const scale = Math.min(maxScale, width / (valueWidth + captionWidth));
  return { valueSize: VALUE_FONT_SIZE * scale, captionSize: CAPTION_FONT_SIZE * scale };
}
