import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/TabHeader';
import { useTranslator } from '@/hooks/useTranslator';

import { SubjectFormSheet } from './SubjectFormSheet';

export function SubjectsHeader(): ReactElement {
  const { t } = useTranslator();
  const [isFormOpen, setIsFormOpen] = useState(false);

  return (
    <>
      <TabHeader
        title={t('common.tabs.subjects')}
        actions={
          <Button
            isCompact
            icon="add"
            label={t('common.add')}
            accessibilityLabel={t('subjects.addSubject')}
            onPress={() => setIsFormOpen(true)}
          />
        }
      />
      {isFormOpen && <SubjectFormSheet onClose={() => setIsFormOpen(false)} />}
    </>
  );
}
