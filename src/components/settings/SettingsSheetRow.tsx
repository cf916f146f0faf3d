import { useState, type ComponentType, type ReactElement } from 'react';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';

type Props = SettingsRowProps & { sheet: ComponentType<{ onClose: () => void }> };

/** A settings row that opens `sheet`. */
export function SettingsSheetRow({ sheet: SheetComponent, ...rowProps }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && <SheetComponent onClose={() => setIsOpen(false)} />}
    </>
  );
}
