import type { ReactNode } from 'react';

import { CheckboxMark } from './Checkbox';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

interface SheetOption extends Pick<
  ListRowProps,
  'subtitle' | 'value' | 'icon' | 'iconColor' | 'leading' | 'tone' | 'isDisabled'
> {
  label: string;
  /** Set it on every option of a picker; the row then has the role `radio` or `checkbox`. */
  isSelected?: boolean;
  onPress: () => void;
}

interface OptionSheetProps extends Omit<SheetProps, 'children'> {
  options: readonly SheetOption[];
  /** Keeps the sheet open after a press, for a multiple choice. */
  isMultiple?: boolean;
  /** Content above the options. */
  children?: ReactNode;
}

/** A menu or picker. A press calls `onClose` and then the option's `onPress`. */
export function OptionSheet({
  options,
  isMultiple = false,
  children,
  ...sheetProps
}: OptionSheetProps): ReactNode {
  const choiceRole = isMultiple ? 'checkbox' : 'radio';
  const renderMark = (isSelected: boolean | undefined): ReactNode => {
    if (isMultiple && isSelected !== undefined) return <CheckboxMark isChecked={isSelected} />;
    return isSelected ? <Icon name="checkmark" color="primary" /> : null;
  };

  return (
    <Sheet {...sheetProps}>
      {children}
      {options.length > 0 && (
        <ListGroup>
          {options.map(({ label, isSelected, onPress, ...rowProps }, index) => (
            <ListRow
              key={index}
              {...rowProps}
              title={label}
              role={isSelected === undefined ? 'button' : choiceRole}
              aria-checked={isSelected}
              trailing={renderMark(isSelected)}
              onPress={() => {
                if (!isMultiple) sheetProps.onClose();
                onPress();
              }}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
