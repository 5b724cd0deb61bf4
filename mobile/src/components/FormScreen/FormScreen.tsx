import { type ReactElement, type ReactNode, useRef } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { ButtonProps } from '../Button';
import { Screen, useScrollProps } from '../Screen';
import { SubmitButton } from '../SubmitButton';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  offlineHint?: string;
  formState: FormState<Values>;
  submitAction: ButtonProps;
  /** A link below the submit button. */
  secondaryAction?: ReactNode;
  onBack(): void;
  children: ReactNode;
}

/**
 * A short form whose buttons sit at the bottom of the screen and scroll with its fields. Above the
 * keyboard of a small phone, a fixed footer would leave no room for a field.
 */
export function FormScreen<Values extends FieldValues>({
  title,
  offlineHint,
  formState,
  submitAction,
  secondaryAction,
  onBack,
  children,
}: FormScreenProps<Values>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { contentContainerStyle, ...scrollProps } = useScrollProps();

  function scrollToFormError(): void {
    if (formState.errors.root) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Screen title={title} offlineHint={offlineHint} onBack={onBack} isScrollable={false}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[contentContainerStyle, styles.content]}
        onContentSizeChange={scrollToFormError}
        {...scrollProps}>
        {children}
        <View style={styles.actions}>
          <SubmitButton formState={formState} {...submitAction} />
          {secondaryAction}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  actions: { gap: spacing.sm, marginTop: 'auto', paddingTop: spacing.xs },
});
