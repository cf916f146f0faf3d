import type { widgets as english } from '../en/widgets';
import type { Translation } from '../string-types';

export const widgets: Translation<typeof english> = {
  captions: { minutes: '/ %{goal} dk', questions: '/ %{goal} soru', questionsWithoutGoal: 'soru' },
  labels: {
    minutes: '%{value} dakika, hedef %{goal}',
    questions: '%{value} soru, hedef %{goal}',
    questionsWithoutGoal: 'Çözülen soru: %{value}',
  },
  buttons: {
    log: 'Soru',
    logAction: 'Soru sayacını aç',
    correctAction: 'Bir doğru ekle',
    wrongAction: 'Bir yanlış ekle',
  },
  messages: {
    signedOut: { title: 'Tane’ye giriş yap', body: 'Günlük ilerlemen burada görünecek.' },
    noData: { title: 'Haydi başlayalım', body: 'Kurulumu bitirmek için Tane’yi aç.' },
    noGoal: { title: 'Hedefini belirle', body: 'Çalıştıkça halkaların burada dolsun.' },
    noSubject: { title: 'Bir ders ekle', body: 'Sonra sorularını buradan say.' },
    coach: { title: 'Öğrencileriniz', body: 'Durumlarını görmek için Tane’yi açın.' },
  },
  timer: {
    channelName: 'Kilit ekranı sayacı',
    breakSubtitle: 'Dinlenme zamanı',
    expired: {
      work: 'Bitti! Soru eklemek için dokun',
      stopwatch: 'Devam etmek için dokun',
      shortBreak: 'Mola bitti',
      longBreak: 'Uzun mola bitti',
      paused: 'Uzun aradan sonra sona erdi',
    },
  },
  help: {
    location: 'Widget’ların ekleneceği yer',
    home: 'Ana Ekran',
    lock: 'Kilit Ekranı',
    coachNotice: 'Widget’lar öğrencinin kendi ilerlemesini gösterir. Koç hesabında öğrencilerinize kısayol olur.',
    names: { SmallProgress: 'İlerleme', MediumProgress: 'İlerleme ve kısayollar', QuestionCounter: 'Soru sayacı' },
    summaries: {
      SmallProgress: 'Bugünkü süre, soru ve seri.',
      MediumProgress: 'Sınava kalan günü de gösterir, tek dokunuşla tur başlatır.',
      QuestionCounter: 'Uygulamayı açmadan son dersinin doğru ve yanlışlarını sayar.',
    },
    pin: 'Ana Ekran’a ekle: %{name}',
    pinUnavailable: 'Bu telefonda buradan eklenemiyor. Sayfadaki adımları izle.',
    ringTitle: 'Seri halkası',
    ringSummary: 'Hedefine yaklaştıkça dolar. Geniş olanı süreyi ve soruları gösterir.',
    timerTitle: 'Çalışan sayaç',
    timerSummary: 'Tur başlayınca kendiliğinden görünür, telefon kilitliyken de sayar.',
    stepsTitle: 'Nasıl eklenir?',
    iosRequirement: 'Widget’lar ve kilit ekranı sayacı en az iOS 17 gerektirir.',
    steps: {
      ios: {
        home: {
          first: 'Ana Ekran’da boş bir yere basılı tut.',
          second: 'Düzenle’ye, sonra Araç Takımı Ekle’ye dokun. iOS 17’de + simgesine dokun.',
          third: 'Tane’yi ara, istediğin widget’a kaydır ve Araç Takımı Ekle’ye dokun.',
        },
        coachHome: {
          first: 'Ana Ekran’da boş bir yere basılı tutun.',
          second: 'Düzenle’ye, sonra Araç Takımı Ekle’ye dokunun. iOS 17’de + simgesine dokunun.',
          third: 'Tane’yi arayın, istediğiniz widget’a kaydırın ve Araç Takımı Ekle’ye dokunun.',
        },
        lock: {
          first: 'Kilit ekranına basılı tut, sonra Özelleştir’e dokun.',
          second: 'Widget alanına ya da tarihe dokunup Tane’yi seç.',
          third: 'Sayaç için Ayarlar’da Tane’nin Canlı Etkinlikler iznini açık tut.',
        },
      },
      android: {
        home: {
          first: 'Ana Ekran’da boş bir yere basılı tut.',
          second: 'Widget’lar seçeneğine dokun, Tane’yi bul ve istediğini yerine sürükle.',
          third: 'Boyutunu değiştirmek için basılı tutup kenarlarından çek.',
        },
        coachHome: {
          first: 'Ana Ekran’da boş bir yere basılı tutun.',
          second: 'Widget’lar seçeneğine dokunun, Tane’yi bulun ve istediğinizi yerine sürükleyin.',
          third: 'Boyutunu değiştirmek için basılı tutup kenarlarından çekin.',
        },
        lock: {
          first: 'Tane’nin bildirimlerine izin ver.',
          second: 'Telefon ayarlarından bildirimlerin kilit ekranında görünmesini aç.',
          third: 'Bir tur başlat ve telefonunu kilitle.',
        },
      },
    },
  },
};
