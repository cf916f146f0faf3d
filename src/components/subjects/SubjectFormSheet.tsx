import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useAccountState } from '@/hooks/useAccountState';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { Subject } from '@/lib/records';
import { suggestColorIndex, suggestSubjectIcon, toSubjectIcon } from '@/lib/subject-style';
import { zSubject } from '@/services/api/generated/zod.gen';
import { selectSubjects } from '@/services/storage/record-selectors';
import { createSubject } from '@/services/study/subject-actions';
import { createSubjectNameSchema } from '@/services/subjects/name-schemas';

import { SubjectColorPicker } from './SubjectColorPicker';
import { SubjectIconPicker } from './SubjectIconPicker';

type Props = { subject?: Subject; onClose: () => void };

/** Adds a subject, or edits `subject`. A new subject's icon follows its name until the student picks one. */
export function SubjectFormSheet({ subject, onClose }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const otherSubjects = useAccountState(selectSubjects).filter(({ id }) => id !== subject?.id);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(
      z.object({
        name: createSubjectNameSchema(t, otherSubjects),
        colorIndex: zSubject.shape.colorIndex,
        iconName: zSubject.shape.iconName.nullable(),
      }),
    ),
    defaultValues: {
      name: subject?.name ?? '',
      colorIndex: subject?.colorIndex ?? suggestColorIndex(otherSubjects.map((other) => other.colorIndex)),
      iconName: subject?.iconName ?? null,
    },
  });
  const [name, colorIndex, iconName] = useWatch({ control, name: ['name', 'colorIndex', 'iconName'] });

  const submitForm = handleSubmit((values) => {
    const style = { colorIndex: values.colorIndex, iconName: values.iconName ?? suggestSubjectIcon(values.name) };
    if (subject) services.records.updateRecord('subjects', subject.id, { name: values.name, ...style });
    else createSubject(services, values.name, style);
    showToast({ message: t(subject ? 'common.saved' : 'subjects.form.added') });
    onClose();
  });

  return (
    <Sheet
      title={t(subject ? 'subjects.editSubject' : 'subjects.addSubject')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('subjects.form.name')}
        placeholder={t('subjects.form.placeholder')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <SubjectColorPicker
        value={colorIndex}
        onChange={(value) => setValue('colorIndex', value, { shouldDirty: true })}
      />
      <SubjectIconPicker
        value={iconName === null ? suggestSubjectIcon(name) : toSubjectIcon(iconName)}
        colorIndex={colorIndex}
        onChange={(value) => setValue('iconName', value, { shouldDirty: true })}
      />
      <Button label={t('common.save')} isDisabled={formState.isSubmitting} onPress={() => void submitForm()} />
    </Sheet>
  );
}
