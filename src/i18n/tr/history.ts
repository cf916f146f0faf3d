import type { history as english } from '../en/history';
import type { Translation } from '../string-types';

export const history: Translation<typeof english> = {
  title: 'Çalışma geçmişi',
  add: 'Çalışma süresi ekle',
  edit: 'Çalışmayı düzenle',
  sessionCount: '%{count} çalışma',
  seconds: '%{count} sn',
  noQuestions: 'Soru yok',
  manual: 'Sonradan eklendi',
  abandoned: 'Yarım kaldı',
  deleted: 'Çalışma silindi',
  deletedWithQuestions: 'Çalışma ve %{count} soru silindi',
  empty: {
    title: 'Henüz çalışma yok',
    message: 'Bitirdiğin her tur burada görünür. Telefonsuz mu çalıştın? O süreyi de ekle.',
  },
  form: {
    endTime: 'Bitiş saati',
    addQuestions: 'Soru ekle',
    note: 'Not (yalnızca sen görürsün)',
    notePlaceholder: 'Neye çalıştın?',
    futureEnd: 'Bu saat henüz gelmedi.',
    dayFull: 'Bu süreyle o günün toplamı 24 saati geçiyor.',
  },
};
