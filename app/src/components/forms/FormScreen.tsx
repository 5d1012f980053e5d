import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import type { ApiForm } from '@/hooks/useApiForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { UPLOAD_MUTATION_KEY } from '@/queries/media';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen } from '../Screen';
import type { ScreenFrameProps } from '../ScreenFrame';

interface FormScreenProps<Values extends FieldValues>
  extends Omit<ScreenFrameProps, 'footer'>, PropsWithChildren {
  form: ApiForm<Values>;
  submitLabel: string;
  /** Set while input is still being captured: the form cannot be saved, and asks before closing. */
  isBusy?: boolean;
  /** Closes the form without saving or asking, for example once its item is deleted. */
  isObsolete?: boolean;
  /** Called once the form is saved or obsolete. By default it goes back. */
  onFinished?: () => void;
}

/** A form with a save button. It asks before unsaved changes are discarded. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  isBusy = false,
  isObsolete = false,
  onFinished,
  ...screen
}: FormScreenProps<Values>) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.methods.control });
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const isFinished = form.isSaved || isObsolete;

  useUnsavedChangesGuard((isDirty || isUploading || isBusy) && !isFinished);

  const leaveScreen = useEffectEvent(() => (onFinished ? onFinished() : navigation.goBack()));
  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);

  const footer = (
    <>
      {form.errorMessage !== null && (
        <Banner tone="danger" icon="error" title={form.errorMessage} />
      )}
      <Button
        label={submitLabel}
        onPress={form.submit}
        isLoading={isSubmitting}
        disabled={isUploading || isBusy}
        requiresConnection
      />
    </>
  );
  return <Screen {...screen} footer={footer} />;
}
