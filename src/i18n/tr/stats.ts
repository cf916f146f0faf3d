import type { stats as english } from '../en/stats';
import type { Translation } from '../string-types';

export const stats: Translation<typeof english> = {
  metric: 'Grafikte göster',
  goalLine: 'Hedef %{target}',
  goalDays: 'Hedefe ulaşılan gün',
  currentStreak: 'Güncel seri',
  bestStreak: 'En uzun seri',
  mockExams: 'Denemeler',
  unknownSubject: 'Diğer ders',
  accuracyValue: '%{percent} başarı',
  netValue: '%{net} net',
  emptyDay: 'Bu tarihte kayıt yok.',
  emptyWeek: { minutes: 'Bu haftaya ait çalışma yok', questions: 'Bu haftaya ait soru yok' },
  empty: {
    title: 'İstatistiklerin burada birikecek',
    message: 'Bir tur çalış ya da birkaç soru ekle, haftan şekillenmeye başlasın.',
  },
  week: {
    current: 'Bu hafta',
    last: 'Geçen hafta',
    dated: '%{date} haftası',
    previous: 'Önceki hafta',
    next: 'Sonraki hafta',
    returnHint: 'Bu haftaya döner',
  },
  change: {
    more: '%{percent} artış',
    less: '%{percent} düşüş',
    same: 'Değişim yok',
    sameDays: 'Geçen hafta aynı günler: %{value}',
    wholeWeek: 'Önceki hafta: %{value}',
  },
  goals: { title: 'Haftalık hedefler', ratio: '%{value} / %{target}' },
  topics: {
    title: 'Konu başarısı',
    order: 'Önce eksikler',
    emptyTitle: 'Henüz konu sonucu yok',
    emptyMessage: 'Konu seçilerek eklenen sorular burada görünür.',
    showMore: 'Daha fazla göster',
    showFewer: 'Daha az göster',
  },
  calendar: {
    title: 'Hedef takvimi',
    previous: 'Önceki ay',
    next: 'Sonraki ay',
    levels: { none: 'Çalışma yok', started: 'Başlandı', half: 'Yarılandı', met: 'Hedef tamam' },
  },
  lifetime: { title: 'Tüm zamanlar', studyDays: '%{count} gün çalışma', goalDays: '%{count} gün hedefe ulaşıldı' },
  history: { title: 'Çalışma geçmişi', hint: 'Çalışmalarını gör, ekle ve düzenle' },
};
