import { isBlankText, REPAIR_LOCATIONS } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import {
  Button,
  CharacterCounter,
  ChoiceRow,
  DiscardGuard,
  ErrorNotice,
  FieldError,
  PhotoField,
  RowCard,
  ScrollContent,
  SectionTitle,
  TextField,
} from '@/components';
import { HomeDetailScreen, useHome } from '@/session';

import { RepairGate } from '../RepairGate';
import { CategoryPicker } from './CategoryPicker';
import { useRepairForm } from './useRepairForm';

function RepairForm() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { values, errors, changeValues, submitRequest, submission, draft } = useRepairForm();

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <FieldError message={t('common.checkFields')} />}
      <ErrorNotice error={submission.error} />
      <Button
        label={t('repairs.form.submit')}
        isLoading={submission.isBusy}
        isDisabled={!isOnline}
        onPress={submitRequest}
      />
    </>
  );

  return (
    <HomeDetailScreen title={t('repairs.request')} footer={footer}>
      <ScrollContent>
        <SectionTitle title={t('repairs.form.category')} />
        <CategoryPicker selectedCategory={values.category} onSelect={(category) => changeValues({ category })} />
        <FieldError message={errors.category && t('repairs.form.categoryMissing')} />

        <SectionTitle title={t('repairs.form.location')} />
        <RowCard>
          {REPAIR_LOCATIONS.map((location) => (
            <ChoiceRow
              key={location}
              role="radio"
              title={t(`repairs.location.${location}`)}
              isChecked={location === values.location}
              onPress={() => changeValues({ location })}
            />
          ))}
        </RowCard>

        <TextField
          label={t('repairs.form.description')}
          placeholder={t('repairs.form.descriptionHint')}
          multiline
          value={values.description}
          onChangeText={(description) => changeValues({ description })}
          // CharacterCounter reports a description that is too long.
          error={
            errors.description && isBlankText(values.description) ? t('repairs.form.descriptionMissing') : undefined
          }
        />
        <CharacterCounter length={values.description.trim().length} />
        <PhotoField photoKeys={values.photoKeys} onChange={(photoKeys) => changeValues({ photoKeys })} />
      </ScrollContent>

      <DiscardGuard isEdited={draft.values !== undefined && !submission.isDone} onDiscard={draft.discard} />
    </HomeDetailScreen>
  );
}

export function NewRepairScreen() {
  const home = useHome();
  return (
    <RepairGate>
      <RepairForm key={home.id} />
    </RepairGate>
  );
}
