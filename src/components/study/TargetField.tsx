import { useState, type ReactElement } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { StudyTarget } from '@/lib/records';
import { findCatalogItem, type StudyCatalog } from '@/lib/study-catalog';
import { toSubjectIcon } from '@/lib/subject-style';
import { getSubjectColor } from '@/theme/themes';

import { TargetSheet } from './TargetSheet';

type Props = {
  value: StudyTarget | null;
  onChange: (value: StudyTarget) => void;
  onClear?: () => void;
  readOnlyCatalog?: StudyCatalog;
  errorMessage?: string;
};

/** The subject and topic field of a form. */
export function TargetField({ value, onChange, onClear, readOnlyCatalog, errorMessage }: Props): ReactElement {
  const { t } = useTranslator();
  const theme = useTheme();
  const ownDetails = useTargetDetails(value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { subject, topic } = (readOnlyCatalog && value && findCatalogItem(readOnlyCatalog, value)) ?? ownDetails;

  return (
    <>
      <SelectField
        label={t('picker.label')}
        valueText={subject ? joinDetails([subject.name, topic?.name]) : null}
        placeholder={t('picker.placeholder')}
        icon={subject ? toSubjectIcon(subject.iconName) : 'library'}
        iconColor={subject && getSubjectColor(theme, subject.colorIndex)}
        onPress={() => setIsSheetOpen(true)}
        onClear={onClear}
        errorMessage={errorMessage}
      />
      {isSheetOpen && (
        <TargetSheet
          target={value}
          readOnlyCatalog={readOnlyCatalog}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
