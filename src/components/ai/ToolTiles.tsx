import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

const TOOLS = [
  { tool: 'cards', icon: 'albums', color: 'minutes', path: '/student/ai/flashcards' },
  { tool: 'quiz', icon: 'help-circle', color: 'questions', path: '/student/ai/quiz' },
] as const;

/** Opens the two generators. */
export function ToolTiles(): ReactElement {
  const { t } = useTranslator();
  const { colors } = useTheme();
  return (
    <Row gap={SPACE.md}>
      {TOOLS.map(({ tool, icon, color, path }) => (
        <Touchable key={tool} onPress={() => router.navigate(path)} style={styles.tile}>
          <Card style={[styles.card, { borderColor: applyOpacity(colors[color], 0.3) }]}>
            <Row style={styles.icons}>
              <IconTile icon={icon} color={color} size={48} />
              <Icon name="sparkles" size={18} color={color} />
            </Row>
            <Text variant="section" maxFontSizeMultiplier={1.2}>
              {t(`ai.${tool}.title`)}
            </Text>
            <Text variant="caption" color="textSubdued" maxFontSizeMultiplier={1.5}>
              {t(`ai.${tool}.hint`)}
            </Text>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch' },
  card: { flexGrow: 1, gap: 0, padding: 14, borderBottomWidth: 4 },
  icons: { alignItems: 'flex-start', justifyContent: 'space-between', marginBottom: SPACE.sm },
});
