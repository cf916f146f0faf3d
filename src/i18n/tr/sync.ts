import type { sync as english } from '../en/sync';
import type { Translation } from '../string-types';

export const sync: Translation<typeof english> = {
  title: 'Eşitleme',
  states: {
    synced: { title: 'Her şey eşitlendi', message: 'Tüm değişiklikler hesaba kaydedildi.' },
    pending: { title: 'Değişiklikler gönderiliyor', message: 'Hepsi bu telefonda kayıtlı.' },
    offline: { title: 'Çevrimdışı', message: 'Değişiklikler bu telefonda saklanır ve bağlantı gelince eşitlenir.' },
    failing: {
      title: 'Eşitleme gecikiyor',
      message: 'Bizim tarafta bir sorun var. Değişiklikler bu telefonda kayıtlı; denemeye devam ediyoruz.',
    },
    tokenExpired: {
      title: 'Eşitleme duraklatıldı',
      message: 'Değişiklikler bu telefonda saklanır ve yeniden giriş yapınca eşitlenir.',
    },
    refused: {
      title: 'Bazı değişiklikler eşitlenemedi',
      message: 'Yalnızca bu telefonda kayıtlı. Yeniden gönderilebilir ya da silinebilir.',
    },
  },
  lastSync: 'Son eşitleme',
  pendingCount: 'Sırada bekleyen',
  syncNow: 'Şimdi eşitle',
  refused: {
    title: 'Eşitlenmeyen (%{count})',
    retryAll: 'Tümünü dene',
    deleted: 'silindi',
    discard: 'Değişikliği sil',
    discardTitle: 'Bu değişiklik silinsin\u00A0mi?',
    discardMessage: 'Değişiklik bu telefondan kaldırılır. Hesapta eski bir hâli varsa o geri gelir.',
  },
  reasons: {
    invalid_record: 'Kabul edilemeyen bir değer içeriyor. Düzenlenince yeniden gönderilir.',
    clock_skew: 'Telefonun saati yanlış. Saat düzeltilince yeniden gönderilebilir.',
    parent_missing: 'Ait olduğu ders, konu, görev ya da deste henüz hesaba ulaşmadı.',
    forbidden: 'Hesabın bu değişikliği yapma yetkisi yok.',
    request_refused: 'Sunucu kabul etmedi. Uygulama güncellendikten sonra yeniden denenebilir.',
  },
  collections: {
    profiles: 'Profil ve ayarlar',
    goalRevisions: 'Günlük hedef',
    subjects: 'Ders',
    topics: 'Konu',
    focusSessions: 'Çalışma',
    questionEntries: 'Çözülen soru',
    mockExams: 'Deneme',
    tasks: 'Görev',
    taskCompletions: 'Görev durumu',
    notifications: 'Bildirim',
    decks: 'Deste',
    cards: 'Bilgi kartı',
    quizAttempts: 'Mini test sonucu',
  },
};
