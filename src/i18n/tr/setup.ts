import type { setup as english } from '../en/setup';
import type { Translation } from '../string-types';

export const setup: Translation<typeof english> = {
  progress: 'Adım %{step} / %{total}',
  identity: {
    title: 'Merhaba, ben Tane!',
    message: 'Sana nasıl sesleneyim?',
    roleQuestion: 'Tane’yi nasıl kullanacaksın?',
    signedInAs: '%{email} ile giriş yapıldı',
    finishAsCoach: 'Koçluğa başla',
  },
  exam: { title: 'Neye hazırlanıyorsun?', message: 'İstediğin zaman değiştirebilirsin.' },
  goal: {
    title: 'Günlük hedefini seç',
    message: 'Hedefine ulaştığın her gün seri uzar.',
    weeklyTotal: 'Bu tempoyla bir haftada',
  },
  subjects: {
    title: 'Hazır listeyle başlayalım mı?',
    message: 'Hepsini sonradan düzenleyebilirsin.',
    finishWithList: 'Listeyi ekle ve başla',
    finishWithoutList: 'Derslerimi kendim eklerim',
  },
  name: 'Ad soyad',
  roles: {
    student: { name: 'Öğrenci', description: 'Odak sayacı, soru takibi ve günlük seri' },
    coach: { name: 'Koç', description: 'Öğrenci takibi, görev verme ve mesajlaşma' },
  },
  examTrack: 'Hazırlandığın sınav',
  trackDescriptions: {
    YKS: 'Üniversiteye giriş',
    LGS: 'Liseye geçiş',
    School: 'Dersler ve yazılılar',
    General: 'Düzenli çalışma',
  },
  examField: 'Alan',
  examDate: 'Sınav tarihi',
  examDatePlaceholder: 'Geri sayım için tarih ekle',
  goalPresets: { label: 'Önerilen hedefler', light: 'Hafif', steady: 'Düzenli', intense: 'Yoğun' },
  perDay: 'her gün',
};
