import type { RecordChanges, RecordOf } from '../../src/features/records/schemas.js';
import { getTopicKey } from './catalog.js';
import { buildRecordBase, deriveSeedId, getPastTimestamp, type SeedScope } from './seed-values.js';

type SeedDeck = { title: string; topicKey: string; cards: [front: string, back: string][] };

const DECK_AGE_DAYS = 9;
const LAST_REVIEW_DAYS_AGO = 4;
/** Cards cycle through these intervals: due, due, not yet due and new. */
const SCHEDULED_DAYS = [2, 3, 12, null];

const HORMONE_DECK: SeedDeck = {
  title: 'Hormonlar',
  topicKey: getTopicKey('AYT Biyoloji', 'Endokrin Sistem'),
  cards: [
    ['Kan şekerini düşüren hormon hangisidir?', 'İnsülin'],
    ['Pankreasın kan şekerini yükselten hormonu hangisidir?', 'Glukagon'],
    ['Metabolizma hızını düzenleyen iyotlu hormon hangisidir?', 'Tiroksin'],
    ['Kandaki kalsiyumun kemiğe geçmesini sağlayan hormon hangisidir?', 'Kalsitonin'],
    ['Böbreklerden suyun geri emilimini artıran hipofiz hormonu hangisidir?', 'ADH (vazopressin)'],
    ['Kandaki kalsiyum düzeyini yükselten hormon hangisidir?', 'Parathormon'],
    ['Doğumda rahim kaslarını uyaran hormon hangisidir?', 'Oksitosin'],
    ['Epifiz bezinden karanlıkta salgılanan hormon hangisidir?', 'Melatonin'],
  ],
};

const GAS_LAW_DECK: SeedDeck = {
  title: 'Gaz yasaları',
  topicKey: getTopicKey('AYT Kimya', 'Gazlar'),
  cards: [
    ['Boyle yasası', 'Sıcaklık ve miktar sabitken basınç ile hacim ters orantılıdır.'],
    ['Charles yasası', 'Basınç ve miktar sabitken hacim mutlak sıcaklıkla doğru orantılıdır.'],
    ['Gay-Lussac yasası', 'Hacim ve miktar sabitken basınç mutlak sıcaklıkla doğru orantılıdır.'],
    ['Avogadro yasası', 'Basınç ve sıcaklık sabitken hacim mol sayısıyla doğru orantılıdır.'],
    ['İdeal gaz denklemi', 'P · V = n · R · T'],
    ['Normal koşullarda 1 mol ideal gazın hacmi', '22,4 litre'],
  ],
};

function buildCards({ title, cards }: SeedDeck, scope: SeedScope): RecordOf<'cards'>[] {
  return cards.map(([front, back], index) => {
    const scheduledDays = SCHEDULED_DAYS[index % SCHEDULED_DAYS.length];
    const card = {
      ...buildRecordBase(`card:${front}`, getPastTimestamp(scope, DECK_AGE_DAYS, 9 + index / 60)),
      deckId: deriveSeedId(`deck:${title}`),
      front,
      back,
    };
    if (!scheduledDays) {
      return { ...card, lastReviewedAt: null, schedule: null };
    }
    return {
      ...card,
      lastReviewedAt: getPastTimestamp(scope, LAST_REVIEW_DAYS_AGO),
      schedule: {
        dueAt: getPastTimestamp(scope, LAST_REVIEW_DAYS_AGO - scheduledDays),
        stability: scheduledDays,
        difficulty: 5,
        scheduledDays,
        learningSteps: 0,
        reviewCount: 3,
        lapseCount: 0,
        state: 2,
      },
    };
  });
}

/** Asks the deck's first five cards, each with the backs of the next three as distractors. The last answer is wrong. */
function buildQuizAttempt({ title, cards }: SeedDeck, scope: SeedScope): RecordOf<'quizAttempts'> {
  const takenAt = getPastTimestamp(scope, 2, 21);
  const items = cards.slice(0, 5).map(([question, answer], index) => {
    const answerIndex = index % 4;
    const distractors = cards.slice(index + 1, index + 4).map(([, back]) => back);
    return {
      question,
      options: distractors.toSpliced(answerIndex, 0, answer),
      answerIndex,
      chosenIndex: Math.min(index, 3),
    };
  });
  const score = items.filter((item) => item.chosenIndex === item.answerIndex).length;
  return { ...buildRecordBase(`quiz:${title}`, takenAt), deckId: deriveSeedId(`deck:${title}`), items, score, takenAt };
}

export function buildDecks(scope: SeedScope): RecordChanges {
  const seedDecks = [HORMONE_DECK, GAS_LAW_DECK];
  return {
    decks: seedDecks.map(({ title, topicKey }) => ({
      ...buildRecordBase(`deck:${title}`, getPastTimestamp(scope, DECK_AGE_DAYS)),
      title,
      topicId: deriveSeedId(topicKey),
    })),
    cards: seedDecks.flatMap((deck) => buildCards(deck, scope)),
    quizAttempts: [buildQuizAttempt(HORMONE_DECK, scope)],
  };
}
