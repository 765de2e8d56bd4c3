import Notice from '../common/Notice';
import ProgressCard from '../common/ProgressCard';
import TextButton from '../common/TextButton';
import FooterBar from '../layout/FooterBar';

/** Shows the progress or failure of `job`, from useFileJob. `children` start it while it is idle. */
export default function JobFooter({ job, isCancelable = true, describeError, children }) {
  if (job.progress) {
    return (
      <FooterBar>
        <ProgressCard {...job.progress} message="Keep Wattmile open." />
        {isCancelable && <TextButton label="Cancel" onPress={job.cancelJob} />}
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
