import type { links as english } from '../en/links';
import type { Translation } from '../string-types';

export const links: Translation<typeof english> = {
  title: 'Koçlar',
  shortcut: { addTitle: 'Koç ekle', addSubtitle: 'İlerlemeni paylaş, görev al' },
  yourCoaches: 'Koçların',
  linkedOn: 'Eklendi: %{day}',
  sendMessage: 'Mesaj gönder',
  remove: 'Kaldır',
  limitReached: 'En fazla %{count} koçun olabilir. Yenisini eklemek için birini kaldır.',
  invite: {
    title: 'Koçunla birlikte çalış',
    additionalTitle: 'Başka bir koç ekle',
    message: 'Bir kod oluşturup koçuna ver. Kod 24\u00A0saat geçerli ve tek kullanımlık.',
    create: 'Davet kodu oluştur',
    codeTitle: 'Davet kodun',
    codeLabel: 'Davet kodu: %{code}',
    instruction: 'Koçun bu kodu Tane’ye girer. Tek kullanımlık.',
    expiry: 'Son geçerlilik: %{day}, %{time}',
    copy: 'Kopyala',
    copied: 'Kod kopyalandı',
    share: 'Paylaş',
    shareText: 'Tane davet kodum: %{code}. “Öğrenci ekle” bölümüne girebilirsiniz. Son geçerlilik: %{day}, %{time}.',
    replace: 'Yeni kodla değiştir',
  },
  access: {
    title: 'Koçun neleri görür?',
    visibleTitle: 'Görebilir',
    visible: 'Adını, hedeflerini, çalışma süreni, sorularını, denemelerini, konu ilerlemeni ve görevlerini.',
    hiddenTitle: 'Asla göremez',
    hidden: 'E-posta adresini, çalışma notlarını, bilgi kartlarını, mini testlerini ve yapay zekâ notlarını.',
    controlTitle: 'Karar senin',
    control: 'Kodu yalnızca tanıdığın birine ver. Koçu kaldırdığın anda erişimi biter.',
  },
  unlink: {
    title: '%{name} kaldırılsın\u00A0mı?',
    label: 'Kaldır: %{name}',
    removed: '%{name} kaldırıldı',
    student: {
      action: 'Koçu kaldır',
      message: 'İlerlemeni artık göremez ve yazışmanız kapanır. Verdiği görevler sende kalır.',
    },
    coach: {
      action: 'Öğrenciyi kaldır',
      message: 'İlerlemesini artık göremezsiniz ve yazışmanız kapanır. Verdiğiniz görevler öğrencide kalır.',
    },
  },
};
