import type { ReactNode } from 'react';

import { rowStyles } from './rowStyles';
import { RowText } from './RowText';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since a platform switch is under 44 points high. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowText title={title} subtitle={subtitle} />
      <SwitchIndicator value={value} />
    </Touchable>
  );
}
