import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { ChoiceRow } from '@/components/ChoiceRow';
import { IconBox } from '@/components/IconBox';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

import type { LastOwnerPhone, PhoneChoice } from './deletionPlan';

interface PhoneChoiceGroupProps {
  phone: LastOwnerPhone;
  choice: PhoneChoice;
  onChange: (choice: PhoneChoice) => void;
}

export function PhoneChoiceGroup({ phone, choice, onChange }: PhoneChoiceGroupProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phoneId, seniorName, comanagers } = phone;
  const title = t('invites.phoneName', { seniorName });

  return (
    <View role="radiogroup" aria-label={title}>
      <ListGroup title={title}>
        {comanagers.map(({ account }) => (
          <ChoiceRow
            key={account.id}
            leading={<Avatar name={account.displayName} photoUrl={account.photoUrl} />}
            title={t('account.deletion.transfer', { name: account.displayName })}
            detail={t('account.deletion.transferDetail')}
            isSelected={choice === account.id}
            onPress={() => onChange(account.id)}
          />
        ))}
        {comanagers.length === 0 && (
          <ListRow
            icon="person-add"
            title={t('account.deletion.invite')}
            detail={t('account.deletion.inviteDetail')}
            onPress={() => navigation.navigate('Caregivers', { phoneId })}
          />
        )}
        <ChoiceRow
          leading={<IconBox icon="phonelink-erase" tone="danger" />}
          title={t('phoneDetails.remove.title')}
          detail={t('account.deletion.removalDetail')}
          isSelected={choice === null}
          onPress={() => onChange(null)}
        />
      </ListGroup>
    </View>
  );
}
