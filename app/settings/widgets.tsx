import type { ReactElement } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { WidgetHelpView } from '@/components/widgets/WidgetHelpView';
import { useTranslator } from '@/hooks/useTranslator';

export default function WidgetHelpRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <DetailHeader title={t('settings.widgets.title')} />
      <WidgetHelpView />
    </Screen>
  );
}
