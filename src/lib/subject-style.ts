import { foldText } from './text-search';

const SUBJECT_COLOR_COUNT = 12;

/** Ionicons names. */
export const SUBJECT_ICON_NAMES = [
  'book',
  'calculator',
  'shapes',
  'magnet',
  'flask',
  'leaf',
  'hourglass',
  'earth',
  'bulb',
  'moon',
  'language',
  'create',
  'planet',
  'code-slash',
  'musical-notes',
  'color-palette',
  'fitness',
  'school',
] as const;

export type SubjectIconName = (typeof SUBJECT_ICON_NAMES)[number];

const ICON_PATTERNS: readonly (readonly [RegExp, SubjectIconName])[] = [
  [/matemati|math/, 'calculator'],
  [/geometr/, 'shapes'],
  [/fizik|physics/, 'magnet'],
  [/kimya|chemistry|\bfen\b|science/, 'flask'],
  [/biyoloji|biology/, 'leaf'],
  [/tarih|history/, 'hourglass'],
  [/cografya|geography|sosyal|social/, 'earth'],
  [/felsefe|philosophy/, 'bulb'],
  [/\bdin\b|religio/, 'moon'],
  [/edebiyat|literature/, 'create'],
  [/ingilizce|english|almanca|german|yabanci|foreign/, 'language'],
];

export function suggestSubjectIcon(subjectName: string): SubjectIconName {
  const foldedName = foldText(subjectName);
  return ICON_PATTERNS.find(([pattern]) => pattern.test(foldedName))?.[1] ?? 'book';
}

/** `Subject.iconName` is free text in the API; a name that this version lacks shows as a book. */
export function toSubjectIcon(iconName: string): SubjectIconName {
  return SUBJECT_ICON_NAMES.find((name) => name === iconName) ?? 'book';
}

/** Returns the lowest color index among those that the fewest subjects use. */
export function suggestColorIndex(usedColorIndexes: readonly number[]): number {
  const useCounts = Array.from(
    { length: SUBJECT_COLOR_COUNT },
    (_, colorIndex) => usedColorIndexes.filter((usedIndex) => usedIndex === colorIndex).length,
  );
  return useCounts.indexOf(Math.min(...useCounts));
}
