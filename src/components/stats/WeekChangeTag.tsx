import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import { useTranslator } from '@/hooks/useTranslator';

type Props = { changePercent: number };

export function WeekChangeTag({ changePercent }: Props): ReactElement {
  const { t, formatPercent } = useTranslator();
  const percent = formatPercent(Math.abs(changePercent));
  if (changePercent > 0) return <Tag icon="trending-up" color="success" label={t('stats.change.more', { percent })} />;
  if (changePercent < 0) return <Tag icon="trending-down" color="streak" label={t('stats.change.less', { percent })} />;
  return <Tag icon="remove" color="textSubdued" label={t('stats.change.same')} />;
}
