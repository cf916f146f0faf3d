import { differenceInCalendarDays } from 'date-fns';

import { getProgressRatio } from '../goals';
import {
  COUNT_PLACEHOLDER,
  type WidgetCounter,
  type WidgetEntry,
  type WidgetMetric,
  type WidgetSnapshot,
} from './snapshot-types';

// Reads a snapshot for the Android widgets and the previews, as targets/widget/SnapshotContent.swift does for iOS.

function fillCount(template: string, count: number): string {
  return template.replace(COUNT_PLACEHOLDER, String(count));
}

/** Returns undefined when the widgets show `snapshot.message` instead. */
export function findEntryAt({ entries }: WidgetSnapshot, nowMs: number): WidgetEntry | undefined {
  return entries.findLast((entry) => entry.startsAtMs <= nowMs) ?? entries[0];
}

/** Returns null without an exam date and after the exam day. */
export function formatCountdownAt({ countdown }: WidgetSnapshot, nowMs: number): string | null {
  if (!countdown) return null;
  const dayCount = differenceInCalendarDays(countdown.examAtMs, nowMs);
  const template = countdown.templates[Math.min(dayCount, countdown.templates.length - 1)];
  return template === undefined ? null : fillCount(template, dayCount);
}

export function getMetricRatio({ value, goal }: WidgetMetric): number {
  return getProgressRatio(value, goal);
}

export function getGoalRatio({ minutes, questions }: WidgetEntry): number {
  return getMetricRatio(minutes) * minutes.goalWeight + getMetricRatio(questions) * questions.goalWeight;
}

export function formatMetric({ value, caption }: WidgetMetric): string {
  return `${value} ${caption}`;
}

function formatMetricLabel({ labelTemplate, value }: WidgetMetric): string {
  return fillCount(labelTemplate, value);
}

export function formatEntryLabel({ minutes, questions, streak }: WidgetEntry): string {
  return [formatMetricLabel(minutes), formatMetricLabel(questions), streak.label].join(', ');
}

export function formatCounterLabel({ title }: WidgetCounter, { questions }: WidgetEntry): string {
  return `${title}, ${formatMetricLabel(questions)}`;
}
