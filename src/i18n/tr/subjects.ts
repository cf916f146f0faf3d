import type { subjects as english } from '../en/subjects';
import type { Translation } from '../string-types';

export const subjects: Translation<typeof english> = {
  showTopics: 'Konuları göster: %{name}',
  hideTopics: 'Konuları gizle: %{name}',
  starter: {
    question: { YKS: 'Hangi alandasın?', School: 'Hangi kademedesin?' },
    lists: {
      TYT: 'Sadece TYT',
      SAY: 'Sayısal',
      EA: 'Eşit Ağırlık',
      SOZ: 'Sözel',
      DIL: 'Dil',
      middleSchool: 'Ortaokul',
      highSchool: 'Lise',
    },
    selectAll: 'Tümünü seç',
    selectNone: 'Seçimi kaldır',
    alreadyAdded: 'Zaten listende',
    missingTopics: 'Listende var · %{count} konu eklenebilir',
    disclaimer: '%{year} sınavı için derlenmiş, resmî olmayan bir liste. Konuları istediğin zaman düzenleyebilirsin.',
  },
  countdown: {
    YKS: 'YKS’ye %{count} gün',
    LGS: 'LGS’ye %{count} gün',
    unnamed: 'Sınava %{count} gün',
    examDay: 'Sınav bugün. Başarılar!',
  },
};
