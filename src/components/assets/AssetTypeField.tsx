import Plus from 'lucide-react-native/icons/plus';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { suggestAssetTypes, type CommonAssetType } from '../../rules/assets';
import { sizes, spacing } from '../../theme';
import { FormText } from '../form/FormFields';
import { Column, Pill, Row, Touchable } from '../ui';
import type { AssetInput } from './assetForm';

/** Free text, with the common types as suggestions. */
export function AssetTypeField() {
  const { control, setValue } = useFormContext<AssetInput>();
  const [text, category] = useWatch({ control, name: ['type', 'category'] });
  const suggestions = suggestAssetTypes(text, category);

  function applySuggestion(suggestion: CommonAssetType): void {
    setValue('type', suggestion.type, { shouldValidate: true });
    setValue('category', suggestion.category);
  }

  return (
    <Column gap="none">
      <FormText control={control} name="type" label="Type" required />
      <Row wrap gap="none" style={styles.suggestions}>
        {suggestions.map(suggestion => (
          <Touchable
            key={suggestion.type}
            onPress={() => applySuggestion(suggestion)}
            style={styles.suggestion}
          >
            <Pill label={suggestion.type} tone="info" icon={Plus} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.xs },
  suggestion: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
