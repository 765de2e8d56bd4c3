import { FormProvider } from 'react-hook-form';

import ImportStep from './ImportStep';
import VehicleQuestion from './VehicleQuestion';
import useFormatter from '../../hooks/useFormatter';
import useNetworks from '../../hooks/useNetworks';
import { getDateOrderOptions, getSeparatorOptions } from '../../utils/importText';
import { getNetworkOptions } from '../../utils/networkOptions';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import CurrencyField from '../form/CurrencyField';
import SelectField from '../form/SelectField';
import ScrollContent from '../layout/ScrollContent';

const UNIT_OPTIONS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
];

export default function QuestionsStep({ flow }) {
  const { answersForm, draft, job } = flow;
  const { questions, survey } = draft;
  const formatter = useFormatter();
  const { networks } = useNetworks();
  // With many vehicles, the field that needs an answer can be out of sight.
  const hasErrors = Object.keys(answersForm.formState.errors).length > 0;

  const actions = (
    <>
      {hasErrors && <Notice tone="error" message="Answer the marked questions first." />}
      <AppButton label="Show preview" onPress={flow.confirmAnswers} />
    </>
  );

  return (
    <FormProvider {...answersForm}>
      <ImportStep title="A few details" job={job} actions={actions}>
        <ScrollContent>
          <AppText color="onSurfaceVariant">Add what your file doesn’t say.</AppText>
          {questions.dateColumn && (
            <SelectField
              name="dateOrder"
              label={`${questions.dateColumn.example} means`}
              hint={`In the column “${questions.dateColumn.header}”.`}
              options={getDateOrderOptions(questions.dateColumn.example, formatter)}
            />
          )}
          {questions.numberColumns.map(({ name, header, example }) => (
            <SelectField
              key={name}
              name={`decimalSeparators.${name}`}
              label={`${example} means`}
              hint={`In the column “${header}”.`}
              options={getSeparatorOptions(example)}
            />
          ))}
          {questions.needsCurrency && <CurrencyField />}
          {questions.needsUnit && (
            <SelectField name="unit" label="Odometer unit" options={UNIT_OPTIONS} />
          )}
          {questions.needsNetwork && (
            <SelectField
              name="networkId"
              label="Network"
              hint="For charges with no network in the file."
              options={getNetworkOptions(networks)}
            />
          )}
          {questions.vehicles.map((reference, index) => (
            <VehicleQuestion
              key={reference.key}
              name={`vehicles.${index}`}
              reference={reference}
              isOnlyReference={survey.vehicleReferences.length === 1}
            />
          ))}
        </ScrollContent>
      </ImportStep>
    </FormProvider>
  );
}
