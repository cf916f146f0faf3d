import type { QuestionOutput } from '@/lib/ai/model-output';
import type { StudyFacts } from '@/lib/ai/study-facts';
import type { CardText } from '@/lib/decks/card-schedule';
import type { Language } from '@/lib/records';

const DEFINITION = /^(.{2,200}?)(?::| [—–=-]) (.+)$/;
const KEYWORD = /[\p{L}\p{N}]{4,}/gu;

function splitStatements(notes: string): string[] {
  return notes
    .split('\n')
    .map((line) => line.replace(/^\s*(?:[-•*]|\d+[.)])\s+/, '').trim())
    .flatMap((line) => (DEFINITION.test(line) ? [line] : line.split(/(?<=[.!?])\s+/)));
}

/** Returns the cards that `statement` can give, the best first: its definition, then a cloze deletion for each long word. */
function listCardVariants(statement: string, language: Language): CardText[] {
  const clozeCards = [...new Set(statement.match(KEYWORD))]
    .sort((left, right) => right.length - left.length)
    .map((word) => ({ front: statement.replace(word, '_____'), back: word }));
  const [, term, definition] = DEFINITION.exec(statement) ?? [];
  if (!term || !definition) return clozeCards;
  const question = { en: `What does “${term}” mean?`, tr: `${term} nedir?` }[language];
  return [{ front: term.endsWith('?') ? term : question, back: definition }, ...clozeCards];
}

export function extractCards(notes: string, language: Language): CardText[] {
  return splitStatements(notes).flatMap((statement) => listCardVariants(statement, language).slice(0, 1));
}

/** The wrong options are the answers of other cards. */
export function extractQuestions(notes: string, language: Language): QuestionOutput[] {
  const bestCards = extractCards(notes, language);
  const otherCards = splitStatements(notes).flatMap((statement) => listCardVariants(statement, language).slice(1));
  return [...bestCards, ...otherCards].map((card) => {
    const optionCards = bestCards.includes(card) ? [card, ...bestCards, ...otherCards] : [card, ...otherCards];
    return {
      question: card.front,
      options: [...new Set(optionCards.map(({ back }) => back))].slice(0, 4),
      answerIndex: 0,
    };
  });
}

export function buildTipText({ weakestTopics: [topic], averageMinutesPerDay }: StudyFacts): Record<Language, string> {
  if (topic) {
    return {
      en: `Your accuracy in ${topic.name} is ${topic.accuracyPercent}%. Give your next block to the questions you missed there.`,
      tr: `${topic.name} konusunda başarı oranın %${topic.accuracyPercent}. Sıradaki turunu bu konudaki yanlışlarına ayır.`,
    };
  }
  return {
    en: `You averaged ${averageMinutesPerDay} minutes a day. Start with your hardest subject, while your mind is fresh.`,
    tr: `Günde ortalama ${averageMinutesPerDay} dakika çalıştın. Zihnin dinçken en zorlandığın dersle başla.`,
  };
}

export function buildSummaryText(facts: StudyFacts): Record<Language, string> {
  const { minutes, questions, daysGoalMet, dayCount } = facts;
  const tip = buildTipText(facts);
  return {
    en: `You focused for ${minutes} minutes, solved ${questions} questions and reached your goal on ${daysGoalMet} of ${dayCount} days. ${tip.en}`,
    tr: `${minutes} dakika çalıştın, ${questions} soru çözdün ve ${daysGoalMet} gün hedefine ulaştın. ${tip.tr}`,
  };
}
