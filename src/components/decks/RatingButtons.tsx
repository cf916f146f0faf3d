import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/useServices';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { Translator } from '@/i18n/translator';
import { CARD_RATINGS, getIntervalMs, type CardRating } from '@/lib/decks/card-schedule';
import type { Flashcard } from '@/lib/records';
import { RADII } from '@/theme/metrics';
import { applyOpacity, type ColorName } from '@/theme/themes';

const RATING_COLORS: Record<CardRating, ColorName> = {
  again: 'danger',
  hard: 'streak',
  good: 'success',
  easy: 'questions',
};

type Props = { card: Flashcard; onRate: (rating: CardRating) => void };

function formatInterval({ t, formatDuration }: Translator, intervalMs: number): string {
  if (intervalMs < millisecondsInDay) return formatDuration(Math.round(intervalMs / millisecondsInMinute));
  return t('common.units.days', { count: Math.round(intervalMs / millisecondsInDay) });
}

/** The four ratings, each with the time until it would bring `card` back. */
export function RatingButtons({ card, onRate }: Props): ReactElement {
  const translator = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const nowMs = useServices().adapters.clock.getNowMs();

  return (
    <Row>
      {CARD_RATINGS.map((rating) => {
        const color = RATING_COLORS[rating];
        const label = translator.t(`decks.review.ratings.${rating}`);
        const intervalText = formatInterval(translator, getIntervalMs(card, rating, nowMs));
        return (
          <Touchable
            key={rating}
            aria-label={`${label}: ${intervalText}`}
            onPress={() => onRate(rating)}
            style={[styles.button, { borderColor: applyOpacity(colors[color], 0.35) }]}
          >
            <Text variant="button" color={color} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
            <Text variant="caption" color="textSubdued" isCentered maxFontSizeMultiplier={1.15}>
              {intervalText}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderBottomWidth: 4,
    backgroundColor: colors.surface,
  },
}));
