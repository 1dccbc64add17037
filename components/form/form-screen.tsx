import { useRef, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import type { ScreenProps } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StackScreen } from '@/components/ui/stack-screen';

import { FieldError } from './field-error';

interface FormScreenProps<Values extends FieldValues, Output> extends Pick<
  ScreenProps,
  'title' | 'caption' | 'children'
> {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (output: Output) => void;
  submitLabel?: string;
}

/** A scrolling form over a pinned submit button. A disabled form has no button. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  children,
  ...headerProps
}: FormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { errors, disabled } = useFormState({ control: form.control });
  const scrollRef = useRef<ScrollView>(null);

  function revealErrors(): void {
    // Fields that cannot take focus come first. An invalid text input is then focused into view.
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(t('validation.summary'));
  }

  function submitForm(): void {
    void form.handleSubmit(onSubmit, revealErrors)();
  }

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <FieldError messageKey="validation.summary" />}
      <Button label={submitLabel ?? t('common.save')} onPress={submitForm} />
    </>
  );

  return (
    <StackScreen {...headerProps} footer={!disabled && footer}>
      <ScrollContent ref={scrollRef}>{children}</ScrollContent>
    </StackScreen>
  );
}
