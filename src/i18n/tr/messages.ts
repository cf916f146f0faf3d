import type { messages as english } from '../en/messages';
import type { Translation } from '../string-types';

export const messages: Translation<typeof english> = {
  noThreads: {
    title: 'Henüz yazışma yok',
    student: 'Koçunu ekle, sorularını buradan sor.',
    coach: 'Eklediğiniz her öğrenciyle buradan yazışabilirsiniz.',
  },
  preview: { own: 'Ben: %{body}', draft: 'Taslak: %{body}', failed: 'Gönderilemedi: %{body}', none: 'Henüz mesaj yok' },
  empty: { title: 'Bir merhaba yeter', message: 'Aranızdaki mesajlar burada görünür.' },
  closed: {
    title: 'Bu yazışma kapandı',
    message: 'Koçluk sona erdiği için mesajlar okunamaz ve gönderilemez.',
  },
  composer: { label: 'Mesaj', placeholder: 'Yeni mesaj', send: 'Gönder', counter: '%{length} / %{max}' },
  status: { sending: 'Gönderiliyor', failed: 'Gönderilemedi', sent: 'Gönderildi', read: 'Okundu' },
  you: 'Ben',
  openStudent: 'Öğrencinin ilerlemesi',
  resend: 'Tekrar gönder',
  olderFailed: 'Eski mesajlar yüklenemedi.',
  discard: { title: 'Mesaj silinsin\u00A0mi?', message: 'Bu mesaj henüz gönderilmedi.' },
};
