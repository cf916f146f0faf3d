import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import { useTranslator } from '@/hooks/useTranslator';

const RISE = { sign: '+', icon: 'trending-up', color: 'success' } as const;
const FALL = { sign: '−', icon: 'trending-down', color: 'danger' } as const;

type Props = { change: number | null; isOnHero?: boolean };

/** Renders nothing when `change` is null. */
export function NetChangeTag({ change, isOnHero }: Props): ReactElement | null {
  const { t, formatNumber } = useTranslator();
  if (change === null) return null;
  if (change === 0) return <Tag label={t('mockExams.noChange')} color={isOnHero ? 'onHero' : 'textSubdued'} />;

  const { sign, icon, color } = change > 0 ? RISE : FALL;
  return <Tag label={`${sign}${formatNumber(Math.abs(change))}`} icon={icon} color={isOnHero ? 'onHero' : color} />;
}
