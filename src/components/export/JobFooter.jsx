import { STAGING_FRACTION } from '../../domain/fileJobs';
import Notice from '../common/Notice';
import ProgressCard from '../common/ProgressCard';
import TextButton from '../common/TextButton';
import FooterBar from '../layout/FooterBar';

const RUNNING_MESSAGE = 'Keep Wattmile open.';
const FINAL_BATCH_MESSAGE = 'Last step, and the longest. Keep Wattmile open.';

/**
 * Shows the progress or failure of `job`, from useFileJob. `children` start it while it is idle.
 * A job that `isStaged` ends with an atomic batch.
 */
export default function JobFooter({
  job,
  isStaged = false,
  isCancelable = true,
  describeError,
  children,
}) {
  if (job.progress) {
    const isFinalBatch = isStaged && job.progress.fraction >= STAGING_FRACTION;
    return (
      <FooterBar>
        <ProgressCard
          {...job.progress}
          message={isFinalBatch ? FINAL_BATCH_MESSAGE : RUNNING_MESSAGE}
        />
        {isCancelable && !isFinalBatch && <TextButton label="Cancel" onPress={job.cancelJob} />}
      </FooterBar>
    );
  }
  return (
    <FooterBar>
      {job.error && <Notice tone="error" message={describeError(job.error)} />}
      {children}
    </FooterBar>
  );
}
