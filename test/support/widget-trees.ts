import type { WidgetRepresentation } from 'react-native-android-widget';

type WidgetProps = {
  text?: string;
  accessibilityLabel?: string;
  clickAction?: string;
  clickActionData?: Record<string, unknown>;
};

type WidgetTree = { props: WidgetProps; children: WidgetTree[] };

// The library runs this on every widget before drawing it, but does not export it from its index.
const { buildWidgetTree } = jest.requireActual<{ buildWidgetTree: (widget: WidgetRepresentation) => WidgetTree }>(
  'react-native-android-widget/src/api/build-widget-tree',
);

function flattenTree({ props, children }: WidgetTree): WidgetProps[] {
  return [props, ...children.flatMap(flattenTree)];
}

/** Builds the tree that Android would draw, and returns its label, texts and clickable areas. */
export function inspectWidget(widget: WidgetRepresentation) {
  const nodes = flattenTree(buildWidgetTree(widget));
  return {
    label: nodes[0]?.accessibilityLabel,
    texts: nodes.flatMap(({ text }) => text?.trim() ?? []),
    clickAreas: nodes.filter(({ clickAction }) => clickAction !== undefined),
  };
}
