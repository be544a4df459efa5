import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { OptionSheet } from '@/components/option-sheet';
import { useSettings, useUpdateSettings } from '@/data/settings/settings-hooks';
import { languageNames, languages } from '@/i18n/languages';
import { scripts } from '@/lib/scripture/script';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; title: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

const languageOptions = languages.map((value) => ({ value, title: languageNames[value] }));

function OptionRow<Value>({ icon, ...sheetProps }: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, selectedValue } = sheetProps;

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(({ value }) => value === selectedValue)?.title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function LanguageCard(): ReactNode {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();

  return (
    <ListCard>
      <OptionRow
        icon="globe"
        title={t('language.title')}
        options={[{ value: null, title: t('language.automatic') }, ...languageOptions]}
        selectedValue={settings.language}
        onSelect={(language) => updateSettings({ language })}
      />
      <OptionRow
        icon="book-open"
        title={t('script.title')}
        options={[null, ...scripts].map((value) => ({
          value,
          title: t(`script.${value ?? 'automatic'}`),
        }))}
        selectedValue={settings.script}
        onSelect={(script) => updateSettings({ script })}
      />
    </ListCard>
  );
}
