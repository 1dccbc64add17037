import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Horse } from '@/db/records';
import { useIsAllowed } from '@/hooks/use-ownership';
import {
  horseFormSchema,
  toHorseFormValues,
  type HorseFormValues,
  type HorseProfile,
} from '@/lib/horses/horse-form';

export type HorseForm = UseFormReturn<HorseFormValues, unknown, HorseProfile>;

/** Omit `horse` for a new one. */
export function useHorseForm(horse?: Horse): HorseForm {
  const isEditable = useIsAllowed({ horseId: horse?.id });
  return useForm<HorseFormValues, unknown, HorseProfile>({
    defaultValues: toHorseFormValues(horse),
    resolver: standardSchemaResolver(horseFormSchema),
    disabled: !isEditable,
  });
}
