import ColumnsStep from '../../components/import/ColumnsStep';
import FileStep from '../../components/import/FileStep';
import PreviewStep from '../../components/import/PreviewStep';
import QuestionsStep from '../../components/import/QuestionsStep';
import ResultStep from '../../components/import/ResultStep';
import useImportFlow from '../../hooks/useImportFlow';

const COMPONENTS_BY_STEP = {
  file: FileStep,
  columns: ColumnsStep,
  questions: QuestionsStep,
  preview: PreviewStep,
  result: ResultStep,
};

/** The steps share one route, because a file's rows are too large for navigation params. */
export default function ImportScreen() {
  const flow = useImportFlow();
  const Step = COMPONENTS_BY_STEP[flow.step];
  return <Step flow={flow} />;
}
