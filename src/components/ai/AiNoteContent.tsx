import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAiNote } from '@/hooks/ai/useAiNote';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { AiNoteKind } from '@/lib/ai/prompts';
import type { LocalDate } from '@/lib/local-date';
import { RADII, SPACE } from '@/theme/metrics';

type Props = { kind: AiNoteKind; periodKey: LocalDate };

/** A tip or a summary, or the button that generates it. */
export function AiNoteContent({ kind, periodKey }: Props): ReactElement {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const { note, hasActivity, isOutdated, generation } = useAiNote(kind, periodKey);
  useAnnouncement(generation.isRunning ? t(`ai.${kind}.generating`) : undefined);

  if (generation.isRunning) {
    return (
      <Row style={styles.panel}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="textSubdued" style={styles.status}>
          {t(`ai.${kind}.generating`)}
        </Text>
        <Button label={t('common.cancel')} variant="link" isCompact onPress={generation.cancelGeneration} />
      </Row>
    );
  }

  return (
    <>
      {note ? (
        <View style={styles.panel}>
          <Text selectable>{note.text}</Text>
        </View>
      ) : (
        <Text color="textSubdued">{t(hasActivity ? `ai.${kind}.invitation` : `ai.${kind}.noStudy`)}</Text>
      )}
      {isOutdated && (
        <Text variant="caption" color="textSubdued">
          {t('ai.weekly.outdated')}
        </Text>
      )}
      {generation.hasFailed && <FieldError message={t('ai.failed')} />}
      {hasActivity && (!note || isOutdated) && (
        <Button
          label={t(isOutdated ? 'ai.weekly.update' : `ai.${kind}.generate`)}
          icon="sparkles"
          variant="secondary"
          isCompact
          onPress={() => generation.startGeneration()}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { padding: SPACE.md, borderRadius: RADII.control, backgroundColor: colors.surfaceInset },
  status: { flex: 1 },
}));
