import type { HexColor, HexGradient, TapOutcome, WidgetEntry, WidgetSnapshot } from './snapshot-types';

/** `label` is for screen readers. */
type ButtonContent = { title: string; label: string; color: HexColor };

export type CounterButtonContent = ButtonContent & { outcome: TapOutcome; count: number };
export type LinkButtonContent = ButtonContent & { uri: string; icon: 'play' | 'add'; fill: HexGradient };

export function listCounterButtons({ labels, palette }: WidgetSnapshot, entry: WidgetEntry): CounterButtonContent[] {
  return (['correct', 'wrong'] as const).map((outcome) => ({
    outcome,
    title: labels[outcome],
    label: labels[`${outcome}Action`],
    count: entry[`${outcome}Count`],
    color: outcome === 'correct' ? palette.success : palette.danger,
  }));
}

export function listLinkButtons({ labels, links, palette }: WidgetSnapshot): LinkButtonContent[] {
  return [
    {
      uri: links.focus,
      icon: 'play',
      title: labels.focus,
      label: labels.focusAction,
      color: palette.onPrimary,
      fill: palette.buttonGradient,
    },
    {
      uri: links.counter,
      icon: 'add',
      title: labels.log,
      label: labels.logAction,
      color: palette.primary,
      fill: [palette.primaryContainer, palette.primaryContainer],
    },
  ];
}
