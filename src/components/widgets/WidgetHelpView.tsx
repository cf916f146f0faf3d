import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PermissionBanner } from '@/components/timer/PermissionBanner';
import { Banner } from '@/components/ui/Banner';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useWidgetSource } from '@/hooks/widgets/useWidgetSource';
import { buildWidgetSnapshot } from '@/services/widgets/build-snapshot';
import { SPACE } from '@/theme/metrics';

import { HomeScreenPreview } from './HomeScreenPreview';
import { HomeWidgetList } from './HomeWidgetList';
import { LockScreenPreview } from './LockScreenPreview';
import { LockWidgetList } from './LockWidgetList';
import { WidgetSteps } from './WidgetSteps';

const LOCATIONS = ['home', 'lock'] as const;

/** The width of a medium widget on the largest phones. */
const MAX_PREVIEW_WIDTH = 364;

export function WidgetHelpView(): ReactElement {
  const [location, setLocation] = useState<(typeof LOCATIONS)[number]>('home');
  const platform = useServices().adapters.widgets.getPlatform();
  const isCoach = useProfile().role === 'coach';
  const width = Math.min(MAX_PREVIEW_WIDTH, useWindowDimensions().width - 2 * (SPACE.lg + SPACE.md));
  const source = useWidgetSource();
  const { t, nowMs } = source;
  const preview = { snapshot: buildWidgetSnapshot(source), nowMs, width };

  return (
    <ScreenScroll>
      {isCoach ? (
        <Banner icon="information-circle" color="primary" message={t('widgets.help.coachNotice')} />
      ) : (
        <SegmentedControl
          label={t('widgets.help.location')}
          options={LOCATIONS.map((value) => ({ value, label: t(`widgets.help.${value}`) }))}
          value={location}
          onChange={setLocation}
        />
      )}
      {location === 'home' ? (
        <>
          <HomeScreenPreview {...preview} />
          {!isCoach && <HomeWidgetList canPin={platform === 'android'} />}
        </>
      ) : (
        <>
          <LockScreenPreview {...preview} platform={platform} />
          {platform === 'android' && <PermissionBanner />}
          <LockWidgetList hasWidgets={platform === 'ios'} />
        </>
      )}
      <SectionTitle title={t('widgets.help.stepsTitle')} />
      <WidgetSteps platform={platform} location={isCoach ? 'coachHome' : location} />
      {platform === 'ios' && (
        <Text variant="caption" color="textSubdued" isCentered>
          {t('widgets.help.iosRequirement')}
        </Text>
      )}
    </ScreenScroll>
  );
}
