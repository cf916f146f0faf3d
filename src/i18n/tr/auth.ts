import type { auth as english } from '../en/auth';
import type { Translation } from '../string-types';

export const auth: Translation<typeof english> = {
  language: 'Dil',
  languageNames: { tr: 'Türkçe', en: 'English' },
  tagline: 'Hedefine tane tane ilerle.',
  email: {
    title: 'Giriş yap ya da hesap aç',
    label: 'E-posta adresi',
    invalid: 'ad@example.com gibi bir adres gir. Türkçe karakter kullanma.',
    submit: 'Kodu gönder',
    hint: 'Şifre yok. 6 haneli bir kod göndeririz.',
  },
  code: {
    header: 'Giriş',
    title: 'E-postanı kontrol et',
    sentTo: '6 haneli kodu şu adrese gönderdik:',
    label: '6 haneli kod',
    invalid: 'Kod yanlış veya süresi dolmuş. Kontrol et ya da yeni kod iste.',
    submit: 'Giriş yap',
    paste: 'Yapıştır',
    resend: 'Yeni kod gönder',
    resendIn: 'Yeni kod: %{count} sn',
    resent: 'Yeni kod yolda',
    hint: 'Kod 10 dakika geçerli. Bulamadıysan gereksiz (spam) klasörüne bak.',
  },
  renew: {
    title: 'Yeniden giriş yap',
    message: '%{email} hesabının oturumu sona erdi. Veriler bu telefonda duruyor, giriş yapınca eşitlenecek.',
    banner: 'Eşitleme için yeniden giriş gerekiyor. Veriler bu telefonda duruyor.',
  },
  firstSync: { title: 'Hazırlanıyor', message: 'Hesap bu telefona indiriliyor.', progress: 'İndirme durumu' },
  reset: {
    action: 'Verileri yeniden indir',
    title: 'Telefondaki veriler silinsin\u00A0mi?',
    message: 'Yeniden giriş yapınca eşitlenmiş olan her şey geri gelir. Eşitlenmemiş kayıtlar kaybolur.',
    confirm: 'Sil ve çıkış yap',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın\u00A0mı?',
    synced: 'Her şey eşitlendi. Veriler bu telefondan silinir, giriş yapınca geri gelir.',
    activeBlock: 'Sayaçtaki süre henüz kaydedilmedi. Kaybolmaması için önce sayacı bitir.',
    unsynced: '%{count} kayıt henüz eşitlenmedi. Şimdi çıkış yapılırsa kaybolur.',
  },
};
