import { yupResolver } from '@hookform/resolvers/yup';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import useAdapters from './useAdapters';
import useFeedback from './useFeedback';
import useFileJob from './useFileJob';
import { matchColumns } from '../domain/import/columnMatch';
import { answersSchema, hasQuestions } from '../domain/import/importQuestions';
import { readImportFile } from '../services/import/readImportFile';
import { importRecords, previewImport, surveyFile, undoImport } from '../store/importActions';

const FIRST_STATE = { step: 'file' };

const UNDO_CONFIRMATION = {
  title: 'Undo this import?',
  message: 'This deletes everything that the import added. Your other records stay.',
  confirmLabel: 'Undo import',
  cancelLabel: 'Keep',
  isDestructive: true,
};

function getPreviousState(state) {
  if (state.step === 'columns') {
    return FIRST_STATE;
  }
  const isAfterQuestions = state.step === 'preview' && hasQuestions(state.draft.questions);
  return { ...state, step: isAfterQuestions ? 'questions' : 'columns' };
}

/**
 * Runs the import's steps: 'file', 'columns', 'questions' if there are any, 'preview' and 'result'.
 * Each adds to the state (`table` and `match`, `draft`, `plan`, `addedIds`). Back returns one step.
 */
export default function useImportFlow() {
  const dispatch = useDispatch();
  const { files } = useAdapters();
  const { requestConfirmation, showMessage } = useFeedback();
  const job = useFileJob();
  // The form outlives its step, so that going back and forth keeps what was typed.
  const answersForm = useForm({ resolver: yupResolver(answersSchema) });
  const [state, setState] = useState(FIRST_STATE);
  const [jobStep, setJobStep] = useState(null);
  const { step, table, match, draft, plan, addedIds } = state;

  const isWriting = job.progress !== null && ['preview', 'result'].includes(step);
  usePreventRemove(isWriting || ['columns', 'questions', 'preview'].includes(step), () => {
    if (isWriting) {
      showMessage('Wait for this to finish.');
    } else if (job.progress) {
      job.cancelJob();
    } else {
      setState(getPreviousState(state));
    }
  });

  function runStep(title, getNextState) {
    setJobStep(step);
    return job.runJob(title, async onProgress => setState(await getNextState(onProgress)));
  }

  function chooseFile() {
    return runStep('Reading your file', async onProgress => {
      const file = await files.pickFile();
      if (!file) {
        return state;
      }
      const newTable = await readImportFile(file, onProgress);
      return { step: 'columns', table: newTable, match: matchColumns(newTable.columns) };
    });
  }

  function confirmColumns() {
    return runStep('Checking the rows', async onProgress => {
      const newDraft = await dispatch(surveyFile({ table, match, onProgress }));
      const answers = newDraft.suggestedAnswers;
      if (!hasQuestions(newDraft.questions)) {
        const newPlan = await dispatch(previewImport({ draft: newDraft, answers, onProgress }));
        return { ...state, step: 'preview', draft: newDraft, plan: newPlan };
      }
      if (JSON.stringify(newDraft.questions) !== JSON.stringify(draft?.questions)) {
        answersForm.reset(answers);
      }
      return { ...state, step: 'questions', draft: newDraft };
    });
  }

  function previewAnswers(answers) {
    Keyboard.dismiss();
    return runStep('Checking the rows', async onProgress => {
      const newPlan = await dispatch(previewImport({ draft, answers, onProgress }));
      return { ...state, step: 'preview', plan: newPlan };
    });
  }

  function confirmImport() {
    return runStep('Importing', async onProgress => ({
      step: 'result',
      plan,
      addedIds: await dispatch(importRecords({ plan, onProgress })),
    }));
  }

  async function confirmUndo() {
    if (await requestConfirmation(UNDO_CONFIRMATION)) {
      await runStep('Undoing the import', async () => {
        await dispatch(undoImport(addedIds));
        showMessage('Import undone');
        return FIRST_STATE;
      });
    }
  }

  return {
    ...state,
    // A failure belongs to the step that caused it.
    job: { ...job, error: jobStep === step ? job.error : null },
    answersForm,
    chooseFile,
    changeMatch: newMatch => setState({ ...state, match: newMatch }),
    confirmColumns,
    confirmAnswers: () => answersForm.handleSubmit(previewAnswers)(),
    confirmImport,
    confirmUndo,
    startOver: () => setState(FIRST_STATE),
  };
}
