import type { WidgetInfo } from 'react-native-android-widget';

/** The sizes, in dp, at which the layouts have a `scale` of 1. */
const BASE_SIZE = 152;
const BASE_WIDE_WIDTH = 310;
const BASE_PADDING = 13;

/** Launchers report a size of 0 until they have placed the widget. */
const MIN_SIZE = 100;
const MIN_WIDE_WIDTH = 240;
const MAX_SCALE = 1.25;

const METRIC_LINE_HEIGHT = 27.5;
const COUNTDOWN_LINE_HEIGHT = 17;
const PILL_HEIGHT = 22;
const PILL_WIDTH = 46;
const MIN_DETAILS_WIDTH = 152;
const MAX_BUTTON_HEIGHT = 48;

export type WidgetLayout = {
  isWide: boolean;
  /** Multiplies every font size and gap. */
  scale: number;
  padding: number;
  contentWidth: number;
  contentHeight: number;
};

/** Cell sizes differ between launchers and every widget is resizable, so the layout follows the actual size. */
export function getWidgetLayout(size: Pick<WidgetInfo, 'width' | 'height'>): WidgetLayout {
  const width = Math.max(size.width, MIN_SIZE);
  const height = Math.max(size.height, MIN_SIZE);
  const isWide = width >= Math.min(MIN_WIDE_WIDTH, 2 * height);
  const scale = Math.min(MAX_SCALE, width / (isWide ? BASE_WIDE_WIDTH : BASE_SIZE), height / BASE_SIZE);
  const padding = BASE_PADDING * scale;
  return { isWide, scale, padding, contentWidth: width - 2 * padding, contentHeight: height - 2 * padding };
}

type SmallLayout = { ringsAreaHeight: number; ringsSize: number; pillHeight: number; areRingsCentered: boolean };

/** The rings go beside the streak pill or, centered, below it: whichever leaves them larger. */
export function getSmallLayout({ scale, contentWidth, contentHeight }: WidgetLayout): SmallLayout {
  const pillHeight = PILL_HEIGHT * scale;
  const ringsAreaHeight = contentHeight - 2 * METRIC_LINE_HEIGHT * scale;
  const sizeBesidePill = Math.min(contentWidth - PILL_WIDTH * scale, ringsAreaHeight);
  const sizeBelowPill = Math.min(contentWidth, ringsAreaHeight - pillHeight);
  const ringsSize = Math.max(sizeBesidePill, sizeBelowPill);
  return { ringsAreaHeight, ringsSize, pillHeight, areRingsCentered: sizeBelowPill > sizeBesidePill };
}

type MediumLayout = { gap: number; ringsSize: number; detailsWidth: number; buttonHeight: number };

export function getMediumLayout({ scale, contentWidth, contentHeight }: WidgetLayout): MediumLayout {
  const gap = 10 * scale;
  const ringsSize = Math.min(contentHeight, contentWidth - gap - MIN_DETAILS_WIDTH * scale);
  const textsHeight = (2 * METRIC_LINE_HEIGHT + COUNTDOWN_LINE_HEIGHT) * scale;
  const buttonHeight = Math.min(MAX_BUTTON_HEIGHT, contentHeight - textsHeight - gap);
  return { gap, ringsSize, detailsWidth: contentWidth - gap - ringsSize, buttonHeight };
}

type MessageLayout = {
  flexDirection: 'row' | 'column';
  gap: number;
  mascotSize: number;
  titleSize: number;
  bodySize: number;
};

export function getMessageLayout({ isWide, scale }: WidgetLayout): MessageLayout {
  return isWide
    ? { flexDirection: 'row', gap: 14 * scale, mascotSize: 84 * scale, titleSize: 18 * scale, bodySize: 14 * scale }
    : { flexDirection: 'column', gap: 2 * scale, mascotSize: 54 * scale, titleSize: 14 * scale, bodySize: 12 * scale };
}
