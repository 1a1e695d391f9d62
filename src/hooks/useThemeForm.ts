import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { ThemeDraft } from '../types/theme.types';
import { themeColorsSchema } from '../types/theme.types';
import { useAppRuntime } from './useAppRuntime';
import { useTheme } from './useThemeStore';

/** Edits a user's theme in place. A built-in theme, or the default one, only starts a new theme. */
export function useThemeForm(themeId: string | undefined) {
  const { t } = useTranslation(['themes', 'common']);
  const { themeService } = useAppRuntime();
  const theme = useTheme(themeId);
  const isNew = theme.id !== themeId || theme.source === 'builtin';
  const newName = themeId ? t('common:copyName', { name: theme.name }) : t('editor.defaultName');
  const form = useForm<ThemeDraft>({
    defaultValues: { ...themeColorsSchema.parse(theme), name: isNew ? newName : theme.name },
    resolver: zodResolver(
      themeColorsSchema.extend({ name: z.string().trim().min(1, t('editor.nameRequired')) }),
    ),
  });

  const saveTheme = (draft: ThemeDraft) =>
    isNew ? themeService.createTheme(draft) : themeService.updateTheme(theme.id, draft);

  return { form, saveTheme };
}
