import { useTranslation } from 'react-i18next';

import { PasswordLinkCard } from '@/components/auth/password-link-card';
import type { RouteProps } from '@/constants/routes';
import { useResetLink } from '@/hooks/auth/use-password-link';

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>) {
  const { t } = useTranslation();
  return <PasswordLinkCard title={t('auth.reset.title')} link={useResetLink(route.params.code)} />;
}
