import { parseISO } from 'date-fns';

import type { Translate } from '@/i18n/translate';
import { getExamDate } from '@/lib/curriculum/exam-countdown';
import { joinDetails } from '@/lib/join-details';
import { shiftDate } from '@/lib/local-date';
import { ZERO_COUNTS } from '@/lib/question-counts';
import { getProgressTimeline } from '@/lib/widgets/progress-timeline';
import {
  COUNT_PLACEHOLDER,
  type WidgetCountdown,
  type WidgetCounter,
  type WidgetLabels,
  type WidgetSnapshot,
} from '@/lib/widgets/snapshot-types';
import { selectAccountPhase } from '@/services/account/account-phase';
import { formatExamCountdown } from '@/services/curriculum/countdown-label';
import { selectActiveEntry } from '@/services/questions/live-counter';
import type { AccountState } from '@/services/storage/account-state';
import { selectGoalHistory, selectProfile, selectRecord } from '@/services/storage/record-selectors';
import { selectStudyHistory } from '@/services/storage/totals-selectors';
import { selectLastTarget } from '@/services/study/last-target';
import { selectTimerState } from '@/services/timer/timer-selectors';
import { getSubjectColor, THEMES } from '@/theme/themes';
import { getWidgetPalette } from '@/theme/widget-theme';

import { buildWidgetEntry } from './build-entry';
import { WIDGET_LINKS } from './widget-links';
import type { WidgetSource } from './widget-source';

type StudyContent = Pick<WidgetSnapshot, 'entries' | 'tapsToGoal' | 'counter' | 'countdown'>;

const NO_STUDY_CONTENT: StudyContent = { entries: [], tapsToGoal: null, counter: null, countdown: null };

/** Returns why the widgets have no progress to show, or null if they have. */
function selectEmptyReason(state: AccountState): 'signedOut' | 'coach' | 'noData' | 'noGoal' | null {
  const phase = selectAccountPhase(state);
  if (phase === 'firstSync' || phase === 'setup') return 'noData';
  if (phase !== 'student') return phase;
  return selectGoalHistory(state).length === 0 ? 'noGoal' : null;
}

function buildLabels(t: Translate): WidgetLabels {
  return {
    focus: t('common.tabs.focus'),
    focusAction: t('home.hero.startFocus'),
    log: t('widgets.buttons.log'),
    logAction: t('widgets.buttons.logAction'),
    correct: t('common.counts.correct'),
    correctAction: t('widgets.buttons.correctAction'),
    wrong: t('common.counts.wrong'),
    wrongAction: t('widgets.buttons.wrongAction'),
  };
}

function buildCounter({ state, theme }: WidgetSource): WidgetCounter | null {
  const target = selectLastTarget(state);
  const subject = target && selectRecord(state, 'subjects', target.subjectId);
  if (!subject || state.accountId === null) return null;
  return {
    target: { accountId: state.accountId, ...target },
    title: joinDetails([subject.name, selectRecord(state, 'topics', target.topicId)?.name]),
    color: getSubjectColor(theme, subject.colorIndex),
  };
}

function buildCountdown({ state, t }: WidgetSource): WidgetCountdown | null {
  const profile = selectProfile(state);
  const examDate = profile && getExamDate(profile);
  if (!examDate) return null;
  const translateAsTemplate: Translate = (key) => t(key, { count: COUNT_PLACEHOLDER });
  const templates = [
    formatExamCountdown(t, profile, examDate),
    formatExamCountdown(t, profile, shiftDate(examDate, -1)),
    formatExamCountdown(translateAsTemplate, profile, shiftDate(examDate, -2)),
  ];
  return { examAtMs: parseISO(`${examDate}T12:00`).getTime(), templates: templates.filter((text) => text !== null) };
}

function buildStudyContent(source: WidgetSource): StudyContent {
  const { state, t, nowMs } = source;
  const counter = buildCounter(source);
  const { points, tapsToGoal } = getProgressTimeline(selectStudyHistory(state), selectTimerState(state).phase, nowMs);
  const entries = points.map((point) => {
    const countedEntry = counter && selectActiveEntry(state, counter.target, point.date);
    return buildWidgetEntry(t, point, countedEntry ?? ZERO_COUNTS);
  });
  return { entries, tapsToGoal, counter, countdown: buildCountdown(source) };
}

/** Pure: the result depends only on the arguments. */
export function buildWidgetSnapshot(source: WidgetSource, lastEventSequence = 0): WidgetSnapshot {
  const { state, theme, t, nowMs } = source;
  const emptyReason = selectEmptyReason(state);
  const messageKey = `widgets.messages.${emptyReason ?? 'noSubject'}` as const;
  return {
    updatedAt: new Date(nowMs).toISOString(),
    lastEventSequence,
    palette: getWidgetPalette(theme),
    standByPalette: getWidgetPalette(THEMES.neon),
    labels: buildLabels(t),
    links: {
      home: selectAccountPhase(state) === 'student' ? WIDGET_LINKS.today : null,
      focus: WIDGET_LINKS.startFocus,
      counter: WIDGET_LINKS.counter,
    },
    message: { title: t(`${messageKey}.title`), body: t(`${messageKey}.body`) },
    ...(emptyReason ? NO_STUDY_CONTENT : buildStudyContent(source)),
  };
}
