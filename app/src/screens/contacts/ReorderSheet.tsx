import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';

import type { ContactOrder } from './useContactOrder';

interface ReorderSheetProps {
  order: ContactOrder;
  isOpen: boolean;
  onClose: () => void;
}

/** Changes the order with buttons, for anyone who cannot or would rather not drag. */
export function ReorderSheet({ order, isOpen, onClose }: ReorderSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('contacts.reorderTitle')} onClose={onClose}>
      <ListGroup>
        {order.contacts.map((contact) => (
          <ListRow
            key={contact.id}
            title={contact.name}
            leading={<Avatar name={contact.name} photoUrl={contact.photoUrl} />}
            trailing={
              <Row gap="sm">
                {order.listMoveActions(contact).map((action) => (
                  <IconButton
                    key={action.name}
                    variant="tinted"
                    icon={action.icon}
                    accessibilityLabel={action.label}
                    disabled={action.disabled}
                    onPress={action.moveContact}
                  />
                ))}
              </Row>
            }
          />
        ))}
      </ListGroup>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
