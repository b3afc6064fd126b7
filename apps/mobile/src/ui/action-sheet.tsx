import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ListCard } from './list-card';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface SheetAction {
  label: string;
  subtitle?: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu that closes before it runs the selected action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            subtitle={action.subtitle}
            icon={action.icon}
            iconTone={action.isDestructive ? 'danger' : 'accent'}
            hasChevron={false}
            isDisabled={action.isDisabled}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
