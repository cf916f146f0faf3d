// targets/widget/WidgetSnapshot.swift mirrors the object types of this file; a test compares their fields.

/** `#RRGGBB`. */
export type HexColor = `#${string}`;
export type HexGradient = readonly [HexColor, HexColor];

/** In a template, stands for a number that changes while the app is closed. */
export const COUNT_PLACEHOLDER = '{count}';

/** Everything that a widget draws, so that native code holds no study rule, color or translation. */
export type WidgetSnapshot = {
  updatedAt: string;
  /** The numbers include every tap up to this sequence. Publishing it acknowledges those taps. */
  lastEventSequence: number;
  palette: WidgetPalette;
  /** For StandBy on iOS, which draws widgets on black. */
  standByPalette: WidgetPalette;
  labels: WidgetLabels;
  links: WidgetLinks;
  /** Replaces every widget while `entries` is empty, and the counter widget while `counter` is null. */
  message: WidgetMessage;
  /** In time order, from the start of today. The last one holds for every later day. */
  entries: WidgetEntry[];
  /** The questions that today's goal still lacks; null if none. */
  tapsToGoal: number | null;
  counter: WidgetCounter | null;
  countdown: WidgetCountdown | null;
};

export type WidgetPalette = {
  isDark: boolean;
  surface: HexColor;
  text: HexColor;
  textSubdued: HexColor;
  primary: HexColor;
  primaryContainer: HexColor;
  onPrimary: HexColor;
  minutes: HexColor;
  questions: HexColor;
  streak: HexColor;
  success: HexColor;
  danger: HexColor;
  buttonGradient: HexGradient;
  minutesGradient: HexGradient;
  questionsGradient: HexGradient;
  streakGradient: HexGradient;
};

/** Each `…Action` is the accessibility label of the button before it. */
export type WidgetLabels = {
  focus: string;
  focusAction: string;
  log: string;
  logAction: string;
  correct: string;
  correctAction: string;
  wrong: string;
  wrongAction: string;
};

export type WidgetLinks = {
  /** Null without a student account: a tap then only opens the app. */
  home: string | null;
  focus: string;
  counter: string;
};

export type WidgetMessage = {
  title: string;
  body: string;
};

/** What the widgets show from `startsAtMs` on, provided that the app stays closed. */
export type WidgetEntry = {
  startsAtMs: number;
  minutes: WidgetMetric;
  questions: WidgetMetric;
  /** The two counts equal those of the app's question counter. */
  correctCount: number;
  wrongCount: number;
  streak: WidgetStreak;
  /** Replaces `streak` once `tapsToGoal` queued taps fall on the first entry's day. */
  streakAfterTaps: WidgetStreak;
};

export type WidgetMetric = {
  value: number;
  goal: number;
  /** This metric's share of the Lock Screen's single goal ring, within 0..1. */
  goalWeight: number;
  /** Follows the value, as in "/ 180 min". */
  caption: string;
  labelTemplate: string;
};

export type WidgetStreak = {
  dayCount: number;
  isGoalMet: boolean;
  label: string;
};

export type WidgetCounter = {
  target: WidgetTarget;
  title: string;
  color: HexColor;
};

export type WidgetTarget = {
  accountId: string;
  subjectId: string;
  topicId: string | null;
};

export type WidgetCountdown = {
  /** Noon on the exam day, so that a change of time zone keeps the date. */
  examAtMs: number;
  /** Indexed by the days left; the last one serves every higher count. */
  templates: string[];
};

/** A press of a counter button, queued by the iOS widget extension. */
export type WidgetTap = {
  sequence: number;
  tappedAtMs: number;
  outcome: TapOutcome;
  target: WidgetTarget;
};

export type TapOutcome = 'correct' | 'wrong';
