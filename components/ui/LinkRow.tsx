import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge, type Tone } from './IconBadge';
import type { IconName } from './iconDefinitions';
import { rowStyles } from './rowStyles';
import { RowText } from './RowText';
import { Touchable, type TouchableProps } from './Touchable';

interface LinkRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  tone?: Tone;
  /** False for a row that acts without opening a screen. */
  hasChevron?: boolean;
}

export function LinkRow({
  icon,
  title,
  subtitle,
  value,
  tone,
  hasChevron = true,
  ...touchableProps
}: LinkRowProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={rowStyles.row}>
      <IconBadge name={icon} tone={tone} size={36} />
      <RowText title={title} subtitle={subtitle} color={tone === 'danger' ? 'danger' : 'text'} />
      {value && <AppText color="secondaryText">{value}</AppText>}
      {hasChevron && <Icon name="chevronRight" color="secondaryText" size={18} />}
    </Touchable>
  );
}
