import type { ReactElement, ReactNode } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { MenuGroup } from '../../../components/MenuGroup';
import { MenuItem } from '../../../components/MenuItem';
import type { PainOption } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';

interface ComplaintSheetProps {
  title: string;
  complaints: readonly PainOption[];
  onSelect(complaintId: string): void;
  onDismiss(): void;
  /** Shown above the complaints. */
  children?: ReactNode;
}

export function ComplaintSheet({
  title,
  complaints,
  onSelect,
  onDismiss,
  children,
}: ComplaintSheetProps): ReactElement {
  const { base, target } = useLanguages();
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      {children}
      <MenuGroup>
        {complaints.map((complaint) => (
          <MenuItem
            key={complaint.id}
            title={getLocalized(complaint, 'label', base)}
            subtitle={getLocalized(complaint, 'label', target)}
            onPress={() => onSelect(complaint.id)}
          />
        ))}
      </MenuGroup>
    </BottomSheet>
  );
}
