import { useMemo } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import type { LocalDate } from '@/lib/local-date';
import type { WidgetSource } from '@/services/widgets/widget-source';

/** Returns the widgets' inputs. `nowMs` is read again whenever another input or the date changes. */
export function useWidgetSource(): WidgetSource & { today: LocalDate } {
  const { clock } = useServices().adapters;
  const state = useAccountState((accountState) => accountState);
  const theme = useTheme();
  const today = useToday();
  const { t } = useTranslator();
  return useMemo(() => ({ state, theme, t, today, nowMs: clock.getNowMs() }), [state, theme, t, today, clock]);
}
