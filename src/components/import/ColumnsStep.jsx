import { Fragment, useState } from 'react';

import ColumnRow from './ColumnRow';
import ImportStep from './ImportStep';
import {
  assignColumn,
  listMatchedFields,
  listMissingFields,
  matchColumns,
} from '../../domain/import/columnMatch';
import { getImportField, IMPORT_KINDS } from '../../domain/import/importFields';
import useFormatter from '../../hooks/useFormatter';
import { getColumnTitle, joinItems, KIND_OPTIONS } from '../../utils/importText';
import AppButton from '../common/AppButton';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import OptionSheet from '../common/OptionSheet';
import SecondaryText from '../common/SecondaryText';
import SectionHeader from '../common/SectionHeader';
import SegmentedControl from '../common/SegmentedControl';
import ScrollContent from '../layout/ScrollContent';

function getFieldOptions({ kind, indexes }, columns) {
  const fieldOptions = IMPORT_KINDS[kind].fields.map(({ name, label }) => ({
    value: name,
    label,
    description: columns[indexes[name]] && `Now “${columns[indexes[name]].title}”`,
  }));
  return [{ value: null, label: 'Don’t import' }, ...fieldOptions];
}

export default function ColumnsStep({ flow }) {
  const { table, match, job, changeMatch } = flow;
  const formatter = useFormatter();
  const [editedIndex, setEditedIndex] = useState(null);

  const matchedFields = listMatchedFields(match);
  const missingLabels = listMissingFields(match).map(
    name => getImportField(match.kind, name).label,
  );
  const columns = table.columns.map(({ header, samples }, index) => ({
    index,
    samples,
    title: getColumnTitle(header, index),
    field: matchedFields.find(field => field.index === index),
    isBlank: !header && samples.length === 0,
  }));

  const sections = [
    { title: 'To import', sectionColumns: columns.filter(column => column.field) },
    {
      title: 'Left out',
      sectionColumns: columns.filter(column => !column.field && !column.isBlank),
    },
  ];

  function renderSection({ title, sectionColumns }) {
    return (
      sectionColumns.length > 0 && (
        <Fragment key={title}>
          <SectionHeader title={title}>
            <SecondaryText>{formatter.formatCount(sectionColumns.length, 'column')}</SecondaryText>
          </SectionHeader>
          {sectionColumns.map(column => (
            <ColumnRow
              key={column.index}
              {...column}
              onPress={() => setEditedIndex(column.index)}
            />
          ))}
        </Fragment>
      )
    );
  }

  const actions = (
    <>
      {missingLabels.length > 0 && (
        <Notice
          tone="warning"
          message={`Choose a column for ${joinItems(missingLabels, formatter)}.`}
        />
      )}
      <AppButton
        label="Continue"
        isDisabled={missingLabels.length > 0}
        onPress={flow.confirmColumns}
      />
    </>
  );

  return (
    <ImportStep title="Check the columns" job={job} actions={actions}>
      <ScrollContent>
        <ListRow
          leading={<IconTile icon="file-delimited-outline" />}
          title={table.name}
          subtitle={formatter.formatCount(table.rows.length, 'row')}
        />
        <SegmentedControl
          label="The file holds"
          options={KIND_OPTIONS}
          value={match.kind}
          onChange={kind => kind !== match.kind && changeMatch(matchColumns(table.columns, kind))}
        />
        {(missingLabels.length > 0 ? [...sections].reverse() : sections).map(renderSection)}
      </ScrollContent>
      {editedIndex !== null && (
        <OptionSheet
          title={`“${columns[editedIndex].title}” holds`}
          options={getFieldOptions(match, columns)}
          value={columns[editedIndex].field?.name ?? null}
          onSelect={fieldName => changeMatch(assignColumn(match, editedIndex, fieldName))}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </ImportStep>
  );
}
