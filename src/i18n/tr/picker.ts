import type { picker as english } from '../en/picker';
import type { Translation } from '../string-types';

export const picker: Translation<typeof english> = {
  label: 'Ders ve konu',
  placeholder: 'Ders seç',
  search: 'Ara ya da ders ekle',
  searchTopic: 'Ara ya da konu ekle',
  recent: 'Son çalışılanlar',
  subjects: 'Dersler',
  allSubjects: 'Tüm dersler',
  noTopic: 'Konu seçmeden devam et',
  topicCount: '%{count} konu',
  createSubject: 'Ders ekle: “%{name}”',
  createTopic: 'Konu ekle: “%{name}”',
  firstSubjectHint: 'İlk dersinin adını yaz, örneğin Matematik.',
};
