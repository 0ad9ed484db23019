import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import {
  createStylesHook,
  fontFamilies,
  radii,
  spacing,
  textStyles,
  useColors
} from '@/shared/theme';

import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Stack';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

export function SearchField({ value, placeholder, onChangeText, testID }: SearchFieldProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row style={styles.field}>
      <Icon glyph={Search} color="textSecondary" />
      <TextInput
        testID={testID}
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('clearSearch')} onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid'
  }
}));
