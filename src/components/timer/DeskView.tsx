import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useGoBack } from '@/hooks/useGoBack';
import { useProfile } from '@/hooks/useProfile';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import { getActiveBlock, getCurrentKind, isTimerReady } from '@/lib/timer/timer-state';
import { formatTimerStatus } from '@/services/timer/timer-status-label';
import { getTimerAppearance } from '@/theme/timer-appearance';

import { BlockCounter } from './BlockCounter';
import { CountdownDigits } from './CountdownDigits';
import { CyclePosition } from './CyclePosition';
import { MeasuredArea } from './MeasuredArea';
import { PhaseControls } from './PhaseControls';
import { StartButton } from './StartButton';
import { TargetButton } from './TargetButton';

/** The width of `MM:SS`, and the size of two stacked pairs of digits, in units of the font size. */
const INLINE_WIDTH_EM = 3;
const STACKED_WIDTH_EM = 1.4;
const STACKED_HEIGHT_EM = 2.1;

function renderDigits({ width, height }: { width: number; height: number }): ReactElement {
  const inlineSize = Math.min(width / INLINE_WIDTH_EM, height);
  const stackedSize = Math.min(width / STACKED_WIDTH_EM, height / STACKED_HEIGHT_EM);
  return (
    <CountdownDigits
      fontSize={Math.max(inlineSize, stackedSize)}
      isStacked={stackedSize > inlineSize}
      color="outline"
    />
  );
}

/** The timer for a phone that lies on the desk: black, dimmed, and readable at arm's length. */
export function DeskView(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const state = useTimerState();
  const settings = useProfile();
  const block = getActiveBlock(state);
  const { label: targetLabel } = useTargetDetails(block?.target ?? null);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar hidden />
      <View style={styles.dimmed}>
        <HeaderBar>
          <View style={styles.titles}>
            <Text variant="label" role="heading" color={getTimerAppearance(state).color} numberOfLines={1}>
              {block ? targetLabel : t(`timer.kinds.${getCurrentKind(state)}`)}
            </Text>
            <Text variant="caption" color="textSubdued">
              {formatTimerStatus(translator, state, settings)}
            </Text>
          </View>
          <IconButton icon="contract" label={t('timer.desk.close')} onPress={goBack} />
        </HeaderBar>
        <ScreenScroll>
          <MeasuredArea minSize={100} renderContent={renderDigits} />
          {getCurrentKind(state) !== 'stopwatch' && <CyclePosition />}
          {isTimerReady(state) && (
            <Row>
              <TargetButton />
            </Row>
          )}
          {isTimerReady(state) ? <StartButton /> : <PhaseControls phase={state.phase} isDimmed />}
          {block && <BlockCounter block={block} buttonHeight={104} />}
        </ScreenScroll>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.scrim },
  dimmed: { flex: 1, opacity: 0.85 },
  titles: { flex: 1 },
}));
