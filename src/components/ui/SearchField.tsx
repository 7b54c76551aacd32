import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { SearchIcon, XIcon } from './icons';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value ? (
          <IconButton
            icon={XIcon}
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        ) : (
          <View style={styles.icon}>
            <SearchIcon size={sizes.icon} color={colors.muted} />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingRight: spacing.md },
});
