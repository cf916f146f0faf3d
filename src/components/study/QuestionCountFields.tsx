import { Fragment, type ReactElement, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { NumberStepper } from '@/components/ui/NumberStepper';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';
import { getAccuracy, getNet, getWrongCount, ZERO_COUNTS } from '@/lib/question-counts';
import {
  createQuestionCountSchema,
  QUESTION_COUNT_RANGE,
  type QuestionCountInput,
} from '@/services/forms/question-count-schema';

const FIELDS = [
  { name: 'solved', labelKey: 'common.counts.solved', color: 'text' },
  { name: 'correct', labelKey: 'common.counts.correct', color: 'success' },
  { name: 'blankCount', labelKey: 'common.counts.blank', color: 'textSubdued' },
] as const;

type Props = {
  value: QuestionCountInput;
  onChange: (value: QuestionCountInput) => void;
  errors: FieldErrors<QuestionCountInput> | undefined;
  /** Shown under the Solved field. */
  solvedShortcuts?: ReactNode;
};

/** Bind it to one form field of `createQuestionCountSchema`, so that a change to any count revalidates all three. */
export function QuestionCountFields({ value, onChange, errors, solvedShortcuts }: Props): ReactElement {
  const { t, formatNumber, formatPercent } = useTranslator();
  const { examTrack } = useProfile();
  const { success: isValid, data: counts = ZERO_COUNTS } = createQuestionCountSchema(t).safeParse(value);
  const net = getNet(counts, examTrack);

  return (
    <>
      {FIELDS.map(({ name, labelKey, color }) => (
        <Fragment key={name}>
          <NumberStepper
            label={t(labelKey)}
            color={color}
            range={QUESTION_COUNT_RANGE}
            value={value[name]}
            onChange={(text) => onChange({ ...value, [name]: text })}
            errorMessage={errors?.[name]?.message}
          />
          {name === 'solved' && solvedShortcuts}
        </Fragment>
      ))}
      <Row>
        <StatTile label={t('common.counts.wrong')} value={isValid ? formatNumber(getWrongCount(counts)) : '—'} />
        {net !== null && <StatTile label={t('common.counts.net')} value={isValid ? formatNumber(net) : '—'} />}
        <StatTile label={t('common.counts.accuracy')} value={formatPercent(getAccuracy(counts))} />
      </Row>
    </>
  );
}
