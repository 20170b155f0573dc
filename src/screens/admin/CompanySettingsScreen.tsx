import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createCompanySchema, toCompanyFormValues, toCompanyUpdate } from '../../components/company/companyForm';
import { CustomerEmailFields } from '../../components/company/CustomerEmailFields';
import { DistanceFields } from '../../components/company/DistanceFields';
import { RegionFields } from '../../components/company/RegionFields';
import {
  ActionBar,
  Button,
  FormTextField,
  QueryView,
  Screen,
  ScreenHeader,
  useDiscardGuard,
  useToast,
} from '../../components/shared';
import { MAX_COMPANY_NAME_LENGTH } from '../../domain/accountRules';
import { useCompany } from '../../hooks/useSession';
import type { AppScreenProps } from '../../navigation/types';
import { useGetCompanyOptionsQuery, useUpdateCompanyMutation } from '../../store/api';

export function CompanySettingsScreen({ navigation }: AppScreenProps<'CompanySettings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const company = useCompany();
  const { showToast } = useToast();
  const optionsQuery = useGetCompanyOptionsQuery();
  const [updateCompany, { isLoading, error }] = useUpdateCompanyMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCompanySchema(t)),
    defaultValues: toCompanyFormValues(company),
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  const saveSettings = handleSubmit(async (values) => {
    const result = await updateCompany({ companyUpdate: toCompanyUpdate(values) });
    if (result.error) return;
    showToast(t('company.saved'));
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('company.title')} subtitle={company.name} />}
      footer={
        <ActionBar hint={formState.isDirty ? undefined : t('company.unchanged')} error={error}>
          <Button
            label={t('common:actions.save')}
            disabled={!formState.isDirty}
            loading={isLoading}
            onPress={saveSettings}
          />
        </ActionBar>
      }
    >
      <QueryView query={optionsQuery}>
        {(options) => (
          <>
            <FormTextField
              control={control}
              name="name"
              label={t('company.name')}
              maxLength={MAX_COMPANY_NAME_LENGTH}
            />
            <RegionFields control={control} options={options} />
            <DistanceFields control={control} />
            <CustomerEmailFields control={control} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
