import type { home as english } from '../en/home';
import type { Translation } from '../string-types';

export const home: Translation<typeof english> = {
  greeting: 'Merhaba %{name}',
  openProfile: 'Profil ve ayarlar',
  hero: {
    firstSubjectTitle: 'Haydi başlayalım',
    firstSubjectMessage: 'Hangi derse çalışıyorsun?',
    addSubject: 'Ders ekle',
    minutesLeft: '%{count} dakika kaldı',
    questionsLeft: '%{count} soru kaldı',
    goalMet: 'Hedef tamam!',
    noGoal: 'Hazırsan başlayalım',
    focusing: 'Şu an odaktasın',
    onBreak: 'İyi dinlenmeler',
    changeTarget: '%{label}, değiştir',
    startFocus: 'Odaklan',
  },
  minutes: 'Dakika',
  questions: 'Soru',
  ringLabel: '%{label}: %{value}, hedef %{target}',
  noTarget: 'hedef yok',
  streakUnit: 'günlük seri',
  streakLabel: '%{count} günlük seri',
  dayGoalMet: '%{day}: hedef tamamlandı',
  dayGoalOpen: '%{day}: hedef tamamlanmadı',
  noGoal: {
    title: 'Günlük hedefini belirle',
    message: 'Hedefine ulaştıkça halkalar dolar, seri uzar.',
    action: 'Hedef belirle',
  },
};
