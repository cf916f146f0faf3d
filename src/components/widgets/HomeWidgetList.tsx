import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslator } from '@/hooks/useTranslator';
import { usePinWidget } from '@/hooks/widgets/usePinWidget';
import { WIDGET_NAMES } from '@/services/widgets/widget-host';

const TILES = {
  SmallProgress: { icon: 'pie-chart', color: 'minutes' },
  MediumProgress: { icon: 'flash', color: 'primary' },
  QuestionCounter: { icon: 'checkmark-done-circle', color: 'questions' },
} as const;

type Props = { canPin: boolean };

export function HomeWidgetList({ canPin }: Props): ReactElement {
  const { t } = useTranslator();
  const pinWidget = usePinWidget();
  return (
    <ListCard>
      {WIDGET_NAMES.map((widgetName) => {
        const name = t(`widgets.help.names.${widgetName}`);
        const pinLabel = t('widgets.help.pin', { name });
        return (
          <ListRow
            key={widgetName}
            title={name}
            subtitle={t(`widgets.help.summaries.${widgetName}`)}
            leading={<IconTile {...TILES[widgetName]} />}
            trailing={
              canPin && (
                <IconButton icon="add" variant="tinted" label={pinLabel} onPress={() => pinWidget(widgetName)} />
              )
            }
          />
        );
      })}
    </ListCard>
  );
}
