import type { questions as english } from '../en/questions';
import type { Translation } from '../string-types';

export const questions: Translation<typeof english> = {
  addEntry: 'Kayıt ekle',
  outcomeCounts: { correct: '%{count}\u00A0doğru', wrong: '%{count}\u00A0yanlış', blank: '%{count}\u00A0boş' },
  netValue: '%{net} net',
  counter: {
    undo: 'Son cevabı geri al',
    remaining: 'Bugün %{count} soru kaldı',
    goalMet: 'Hedef tamam!',
    noGoal: 'Bugün çözülen',
    noSubjectTitle: 'Çözdükçe say',
    noSubjectMessage: 'Bir ders ekle, sonra her soruda Doğru, Yanlış ya da Boş’a dokun.',
    addSubject: 'Ders ekle',
  },
  log: {
    title: 'Soru takibi',
    allSubjects: 'Tümü',
    unknownSubject: 'Sorular',
    emptyTitle: 'Henüz soru yok',
    emptyMessage: 'Çözerken sayaca dokun ya da bitirdiğin testi tek seferde ekle.',
  },
  entry: {
    editTitle: 'Kaydı düzenle',
    date: 'Tarih',
    allCorrect: 'Hepsi doğru',
    addAnother: 'Bir tane daha',
    solvedRequired: 'Kaç soru çözdüğünü gir.',
    targetRequired: 'Bu sorular için bir ders seç.',
    futureDate: 'Bugünü ya da daha önceki bir günü seç.',
    added: '%{count} soru eklendi',
    delete: 'Kaydı sil',
    deleted: 'Kayıt silindi',
  },
};
