import type { settings as english } from '../en/settings';
import type { Translation } from '../string-types';

export const settings: Translation<typeof english> = {
  sections: { study: 'Çalışma', appearance: 'Görünüm', alerts: 'Takip', data: 'Veriler', account: 'Hesap' },
  hero: { editName: 'Adı düzenle', streak: 'Günlük seri', hours: 'Saat' },
  goal: {
    title: 'Günlük hedef',
    hint: 'Yeni hedef bugünden itibaren geçerli olur. Önceki günlerin hedefi değişmez.',
  },
  timer: { title: 'Sayaç', summary: '%{work} dk odak · %{shortBreak} dk mola' },
  coaches: { title: 'Koçlarım', summary: 'Koç davet et, erişimi yönet' },
  widgets: { title: 'Widget’lar', summary: 'İlerlemeni Ana Ekran’da gör' },
  theme: { title: 'Tema', playful: 'Eğlenceli', neon: 'Neon' },
  reminder: {
    title: 'Günlük hatırlatma',
    off: 'Kapalı',
    summary: 'Her gün, saat %{time}',
    toggle: 'Çalışmayı hatırlat',
    hint: 'Hedefine ulaştığın günlerde hatırlatma gelmez.',
    time: 'Saat',
  },
  notifications: {
    title: 'Bildirimler',
    granted: 'Açık',
    undetermined: 'Henüz açılmadı. Buradan açılabilir.',
    denied: 'Kapalı; uyarılar yalnızca Tane açıkken görünür. Telefon ayarlarından açılabilir.',
  },
  role: {
    title: 'Rol',
    question: { student: 'Öğrenciliğe geçilsin\u00A0mi?', coach: 'Koçluğa geçilsin\u00A0mi?' },
    switchTo: { student: 'Öğrenci hesabına geç', coach: 'Koç hesabına geç' },
    hint: 'Çalışma verileri korunur; eski role dönülebilir.',
    changed: { student: 'Öğrenci hesabına geçildi', coach: 'Koç hesabına geçildi' },
    hasLinks: {
      student: 'Hâlâ bir koçun var. Rolünü değiştirmek için önce koçlarını kaldır.',
      coach: 'Hâlâ öğrencileriniz var. Rolünüzü değiştirmek için önce onları kaldırın.',
    },
  },
  deletion: {
    title: 'Hesabı sil',
    summary: 'Hesap ve tüm veriler kalıcı olarak silinir',
    heading: 'Hesap silinsin\u00A0mi?',
    consequences: {
      student:
        'Çalışma geçmişin, derslerin, görevlerin, bilgi kartların ve mesajların Tane’den ve tüm cihazlarından silinir. Koçlarının erişimi sona erer.',
      coach:
        'Profiliniz ve mesajlarınız Tane’den ve tüm cihazlarınızdan silinir. Verdiğiniz görevler öğrencilerinizde kalır.',
    },
    acknowledgement: 'Bunun geri alınamayacağını biliyorum',
    confirm: 'Hesabımı sil',
    done: 'Hesap silindi',
  },
  export: {
    title: 'Dışa aktar',
    summary: 'Excel ve E-Tablolar için CSV dosyaları',
    language: 'Dosya dili',
    languageHint: 'Dosyanın sütunlar hâlinde açılması için kullandığın Excel’in dilini seç.',
    rowCount: '%{count} kayıt',
    empty: 'Henüz kayıt yok',
    failed: 'Dosya paylaşılamadı. Telefonda yer olduğundan emin olup tekrar dene.',
    collections: { focusSessions: 'Çalışmalar', questionEntries: 'Soru takibi', mockExams: 'Denemeler' },
    fileNames: { focusSessions: 'calismalar', questionEntries: 'sorular', mockExams: 'denemeler' },
    columns: {
      date: 'Tarih',
      start: 'Başlangıç',
      end: 'Bitiş',
      subject: 'Ders',
      topic: 'Konu',
      minutes: 'Dakika',
      source: 'Kayıt türü',
      note: 'Not',
      examType: 'Sınav',
      title: 'Deneme adı',
      section: 'Test',
    },
    sources: { timer: 'Pomodoro', stopwatch: 'Kronometre', manual: 'Elle eklendi' },
  },
  privacy: {
    title: 'Gizlilik',
    summary: 'Neler saklanır, kimler görür',
    headline: 'Verileriniz size aittir',
    promise: 'Tane’de reklam ve takip yazılımı yoktur.',
    device: {
      title: 'Bu telefonda',
      body: 'Tane’nin çevrimdışı da çalışması için verilerinizin bir kopyası tutulur. Çıkış yaptığınızda silinir.',
    },
    server: {
      title: 'Tane sunucusunda',
      body: 'E-posta adresiniz, adınız, ayarlarınız ve saat diliminiz; dersler, çalışmalar, sorular, denemeler, görevler, kaydedilen bilgi kartları, mini test sonuçları ve mesajlar; bir de telefonunuza bildirim göndermek için gereken anahtar saklanır.',
    },
    coach: {
      title: 'Koç neleri görür',
      body: 'Öğrencinin adını, hedeflerini, çalışma süresini, sonuçlarını, konu ilerlemesini ve görevlerini yalnızca davet kodu verdiği koç görür. Koçlar e-posta adresini, çalışma notlarını, bilgi kartlarını, mini testleri ve yapay zekâ notlarını göremez. Koç kaldırıldığında erişimi hemen sona erer.',
    },
    ai: {
      title: 'Yapay zekâ telefonda kalır',
      body: 'Notlarınız, istemler, günün önerileri ve haftalık özetler bu telefondan çıkmaz. Yalnızca kaydettiğiniz bilgi kartları ve mini test sonuçları eşitlenir.',
    },
    deletion: {
      title: 'Tane’den ayrılmak',
      body: 'Hesabınızı sildiğinizde verileriniz sunucudan ve bu telefondan hemen, diğer cihazlarınızdan ise ilk bağlandıklarında silinir.',
    },
  },
};
