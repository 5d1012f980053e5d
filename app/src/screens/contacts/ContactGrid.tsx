import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { ContactListResponse } from '@/api/types';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { SyncBadge } from '@/components/SyncBadge';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOffline } from '@/stores/connection';
import { spacing } from '@/styles/metrics';

import { ContactTile } from './ContactTile';
import { ReorderSheet } from './ReorderSheet';
import { useContactOrder } from './useContactOrder';

const DRAG_DELAY_MS = 360;

interface ContactGridProps {
  contactList: ContactListResponse;
  /** Scrolls when a tile is dragged to its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  onOpenContact: (contactId: string) => void;
}

export function ContactGrid({ contactList, scrollViewRef, onOpenContact }: ContactGridProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const order = useContactOrder(contactList.items);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canReorder = order.contacts.length > 1 && !isOffline;
  // A new order or a deletion has no tile to carry its badge.
  const isOnlyListPending =
    contactList.syncStatus === 'pending' &&
    order.contacts.every(({ syncStatus }) => syncStatus !== 'pending');

  return (
    <Column gap="xs">
      <Row gap="md">
        <Column grow>
          {isOnlyListPending && <SyncBadge status="pending" />}
          {canReorder && !isOnlyListPending && !isLargeText && (
            <Text variant="detail" color="textMuted">
              {t('contacts.dragHint')}
            </Text>
          )}
        </Column>
        {canReorder && (
          <Button
            variant="text"
            icon="swap-vert"
            label={t('contacts.reorder')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      <Sortable.Grid
        data={order.contacts}
        columns={isLargeText ? 1 : 2}
        rowGap={spacing.md}
        columnGap={spacing.md}
        sortEnabled={canReorder}
        scrollableRef={scrollViewRef}
        dragActivationDelay={DRAG_DELAY_MS}
        activeItemScale={1.05}
        inactiveItemOpacity={1}
        onDragEnd={({ fromIndex, toIndex, data }) => {
          if (fromIndex !== toIndex) order.saveOrder(data.map(({ id }) => id));
        }}
        renderItem={({ item: contact }) => (
          <ContactTile
            contact={contact}
            moveActions={order.listMoveActions(contact)}
            onPress={() => onOpenContact(contact.id)}
          />
        )}
      />
      <ReorderSheet order={order} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Column>
  );
}
