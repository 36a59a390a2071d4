import { MAX_SEARCH_LENGTH } from '@library-manager/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { colors } from '../../theme/colors';
import { Icon } from '../icon';
import { IconButton } from './icon-button';

interface SearchBoxProps {
  label: string;
  text: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, text, onChange }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mx-4 mb-2 flex-row items-center rounded-full bg-field pl-4">
      <Icon name="search" size={16} tone="faint" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.faint}
        selectionColor={colors.secondary}
        value={text}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance="dark"
        className="min-h-11 min-w-0 flex-1 px-3 text-[16px] text-body web:outline-none"
      />
      {text !== '' && (
        <IconButton icon="x" size={16} label={t('clearField')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
