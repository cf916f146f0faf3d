import type { inbox as english } from '../en/inbox';
import type { Translation } from '../string-types';

export const inbox: Translation<typeof english> = {
  title: 'Bildirimler',
  unreadLabel: '%{label}, %{count} okunmamış',
  unread: 'Okunmadı',
  markAllRead: 'Tümünü okundu olarak işaretle',
  reminder: {
    title: 'Çalışma zamanı',
    body: 'Bir tur çalış, bugünkü hedefine yaklaş.',
    dismiss: 'Şimdi değil',
  },
  taskAssigned: '%{name} yeni bir görev verdi',
  message: { title: 'Yeni mesaj', body: '%{name} mesaj gönderdi.' },
  coachLinked: { title: '%{name} artık koçun', body: 'Tanımadığın biriyse kaldırabilirsin.' },
  empty: {
    title: 'Yeni bildirim yok',
    student: 'Hatırlatmalar, yeni görevler ve koçunun mesajları burada görünür.',
    coach: 'Öğrencilerinizden gelen yeni mesajlar burada görünür.',
    setReminder: 'Günlük hatırlatma kur',
  },
  permission: 'Bildirimler açıkken yeni mesaj ve görevler anında görünür.',
};
