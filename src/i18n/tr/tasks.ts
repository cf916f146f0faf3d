import type { tasks as english } from '../en/tasks';
import type { Translation } from '../string-types';

export const tasks: Translation<typeof english> = {
  add: 'Görev ekle',
  editTitle: 'Görevi düzenle',
  added: 'Görev eklendi',
  delete: 'Görevi sil',
  deleted: 'Görev silindi',
  complete: 'Tamamla',
  completed: 'Görev tamam. Eline sağlık!',
  reopen: 'Yeniden aç',
  reopened: 'Görev yeniden açıldı',
  startFocus: 'Çalışmaya başla: %{title}',
  fromCoach: '%{name} Hoca',
  progress: '%{solved}\u00A0/\u00A0%{target}',
  targetReached: 'Soru hedefine ulaştın: %{title}',
  groups: { overdue: 'Gecikti', today: 'Bugün', upcoming: 'Yaklaşan', undated: 'Son günü yok', done: 'Tamamlandı' },
  due: { overdue: '%{count} gün gecikti', upcoming: '%{count} gün kaldı', done: 'Tamamlandı: %{day}' },
  form: {
    title: 'Görev',
    titlePlaceholder: 'Örneğin 40 paragraf sorusu',
    dueDate: 'Son gün',
    nextWeek: 'Haftaya',
    target: 'Soru hedefi',
    targetCaption: 'İsteğe bağlı',
    note: 'Not',
    notePlaceholder: 'Kaynak, sayfa, test numarası…',
  },
  coachTask: {
    title: 'Koçundan bir görev',
    explanation: 'Bu görevi yalnızca %{name} değiştirebilir veya geri çekebilir.',
  },
  empty: {
    title: 'Sıradaki adımını planla',
    message: 'Ödevini, tekrarını ya da soru hedefini yaz, bitirince işaretle.',
  },
  allDone: { title: 'Hepsi tamam!', message: 'Bekleyen görevin yok. Mola ver ya da yenisini planla.' },
  seeAll: 'Tümü (%{count})',
};
