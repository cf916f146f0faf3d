import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TimerSettingsSheet } from '@/components/timer/TimerSettingsSheet';
import { ListCard } from '@/components/ui/ListCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useCurrentGoal } from '@/hooks/settings/useCurrentGoal';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { formatExamCountdown } from '@/services/curriculum/countdown-label';

import { ExamChoiceSheet } from './ExamChoiceSheet';
import { GoalSheet } from './GoalSheet';
import { SettingsRow } from './SettingsRow';
import { SettingsSheetRow } from './SettingsSheetRow';

export function StudySection(): ReactElement {
  const { t, formatDuration } = useTranslator();
  const profile = useProfile();
  const goal = useCurrentGoal();
  const today = useToday();

  const goalSummary =
    goal &&
    joinDetails([
      formatDuration(goal.dailyMinutesGoal),
      goal.dailyQuestionsGoal > 0 && t('common.units.questions', { count: goal.dailyQuestionsGoal }),
    ]);
  const examSummary = joinDetails([
    formatExamCountdown(t, profile, today) ?? t(`common.examTracks.${profile.examTrack}`),
    profile.examField && t(`subjects.starter.lists.${profile.examField}`),
  ]);
  const timerSummary = t('settings.timer.summary', { work: profile.workMin, shortBreak: profile.breakMin });

  return (
    <>
      <SectionTitle title={t('settings.sections.study')} />
      <ListCard>
        <SettingsSheetRow
          icon="flame"
          color="streak"
          title={t('settings.goal.title')}
          value={goalSummary ?? t('home.noGoal.action')}
          sheet={GoalSheet}
        />
        <SettingsSheetRow
          icon="school"
          color="primary"
          title={t('setup.examTrack')}
          value={examSummary}
          sheet={ExamChoiceSheet}
        />
        <SettingsSheetRow
          icon="timer"
          color="minutes"
          title={t('settings.timer.title')}
          value={timerSummary}
          sheet={TimerSettingsSheet}
        />
        <SettingsRow
          icon="people"
          color="questions"
          title={t('settings.coaches.title')}
          value={t('settings.coaches.summary')}
          onPress={() => router.navigate('/student/coaches')}
        />
      </ListCard>
    </>
  );
}
