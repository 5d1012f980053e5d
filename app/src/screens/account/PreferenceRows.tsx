import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ChoiceRow';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { setPreferences, usePreferencesStore } from '@/stores/preferences';

export function ThemeRow() {
  const { t } = useTranslation();
  const selectedTheme = usePreferencesStore((state) => state.theme);
  return (
    <PreferenceRow
      icon="dark-mode"
      title={t('account.theme.title')}
      options={['system', 'light', 'dark']}
      value={selectedTheme}
      getLabel={(theme) => t(`account.theme.${theme}`)}
      onChange={(theme) => setPreferences({ theme })}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const selectedLanguage = usePreferencesStore((state) => state.language);
  return (
    <PreferenceRow
      icon="translate"
      title={t('account.language.title')}
      options={['system', 'en', 'pt']}
      value={selectedLanguage}
      getLabel={(language) => t(`account.language.${language}`)}
      onChange={(language) => setPreferences({ language })}
    />
  );
}

interface PreferenceRowProps<Value> {
  icon: IconName;
  title: string;
  options: Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

function PreferenceRow<Value extends string>({
  icon,
  title,
  options,
  value,
  getLabel,
  onChange,
}: PreferenceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value) {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow icon={icon} title={title} detail={getLabel(value)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          <ListGroup>
            {options.map((option) => (
              <ChoiceRow
                key={option}
                title={getLabel(option)}
                isSelected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
    </>
  );
}
