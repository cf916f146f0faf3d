import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { setAppearance } from '@/services/account/appearance';
import { zProfile } from '@/services/api/generated/zod.gen';

export function LanguageSwitch(): ReactElement {
  const services = useServices();
  const { t, language } = useTranslator();
  return (
    <SegmentedControl
      label={t('auth.language')}
      options={zProfile.shape.language.options.map((value) => ({ value, label: t(`auth.languageNames.${value}`) }))}
      value={language}
      onChange={(value) => setAppearance(services, { language: value })}
    />
  );
}
