import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { getExamNet, getNetChange, sumSections, type ExamComparison } from '@/lib/mock-exams/exam-results';
import { ANSWER_OUTCOMES, getOutcomeCount } from '@/lib/question-counts';
import { getExamTitle } from '@/services/mock-exams/exam-title';

import { NetChangeTag } from './NetChangeTag';

export function ExamScoreCard({ exam, previousExam }: ExamComparison): ReactElement {
  const { t, formatDay, formatNumber } = useTranslator();
  const today = useToday();
  const counts = sumSections(exam.sections);
  const change = getNetChange(exam, previousExam);

  return (
    <HeroCard>
      <Row>
        <View style={styles.texts}>
          <Text variant="caption" color="onHero">
            {joinDetails([exam.examType, formatDay(exam.date, today)])}
          </Text>
          <Text variant="section" color="onHero" role="heading">
            {getExamTitle(t, exam)}
          </Text>
          <Row style={styles.net}>
            <Text variant="display" color="onHero">
              {t('questions.netValue', { net: getExamNet(exam) })}
            </Text>
            <NetChangeTag change={change} isOnHero />
          </Row>
        </View>
        <Mascot pose={change !== null && change > 0 ? 'success' : 'idle'} size={84} />
      </Row>
      <Row>
        {ANSWER_OUTCOMES.map((outcome) => (
          <StatTile
            key={outcome}
            label={t(`common.counts.${outcome}`)}
            value={formatNumber(getOutcomeCount(counts, outcome))}
            isOnHero
          />
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  net: { flexWrap: 'wrap', rowGap: 0 },
});
