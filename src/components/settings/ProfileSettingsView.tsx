import type { ReactElement } from 'react';

import { LanguageSwitch } from '@/components/auth/LanguageSwitch';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';

import { AccountSection } from './AccountSection';
import { AlertsSection } from './AlertsSection';
import { DataSection } from './DataSection';
import { ProfileHero } from './ProfileHero';
import { StudySection } from './StudySection';
import { ThemeCards } from './ThemeCards';

/** Also the coach's Profile tab; each section shows only what applies to the role. */
export function ProfileSettingsView(): ReactElement {
  const { t } = useTranslator();
  const { role } = useProfile();
  return (
    <ScreenScroll isRefreshable>
      <ProfileHero />
      {role === 'student' && <StudySection />}
      <SectionTitle title={t('settings.sections.appearance')} />
      <ThemeCards />
      <LanguageSwitch />
      <AlertsSection />
      <DataSection />
      <AccountSection />
    </ScreenScroll>
  );
}
