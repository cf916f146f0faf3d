import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { GoalForm } from '@/hooks/setup/useGoalForm';
import { useTypedGoal } from '@/hooks/setup/useTypedGoal';
import { useTranslator } from '@/hooks/useTranslator';
import type { DailyGoal } from '@/lib/goals';
import { joinDetails } from '@/lib/join-details';
import { GOAL_PRESET_NAMES, GOAL_PRESETS } from '@/lib/setup/goal-presets';
import { SPACE } from '@/theme/metrics';

import { ChoiceCard } from './ChoiceCard';
import { SelectionBadge } from './SelectionBadge';

const PRESET_TILES = {
  light: { icon: 'walk', color: 'success' },
  steady: { icon: 'bicycle', color: 'questions' },
  intense: { icon: 'rocket', color: 'minutes' },
} as const;

type Props = { form: GoalForm };

export function GoalPresetCards({ form }: Props): ReactElement {
  const { t } = useTranslator();
  const typedGoal = useTypedGoal(form);

  function applyPreset(goal: DailyGoal): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('dailyMinutesGoal', String(goal.dailyMinutesGoal), options);
    form.setValue('dailyQuestionsGoal', String(goal.dailyQuestionsGoal), options);
  }

  return (
    <View role="radiogroup" aria-label={t('setup.goalPresets.label')} style={styles.cards}>
      {GOAL_PRESET_NAMES.map((presetName) => {
        const goal = GOAL_PRESETS[presetName];
        const name = t(`setup.goalPresets.${presetName}`);
        const details = [
          t('common.units.minutes', { count: goal.dailyMinutesGoal }),
          t('common.units.questions', { count: goal.dailyQuestionsGoal }),
        ];
        const isSelected = shallow(goal, typedGoal);
        return (
          <ChoiceCard
            key={presetName}
            label={joinDetails([name, ...details])}
            isSelected={isSelected}
            onSelect={() => applyPreset(goal)}
            style={styles.card}
          >
            <IconTile {...PRESET_TILES[presetName]} />
            <Text variant="button" maxFontSizeMultiplier={1.3} style={styles.name}>
              {name}
            </Text>
            <Text variant="tag" color="textSubdued" isCentered maxFontSizeMultiplier={1.3}>
              {details.join('\n')}
            </Text>
            {isSelected && <SelectionBadge />}
          </ChoiceCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: SPACE.sm },
  card: { flex: 1, alignItems: 'center', paddingHorizontal: 0 },
  name: { marginTop: SPACE.sm },
});
