import { ChooseStep } from './ChooseStep';
import { DoneStep } from './DoneStep';
import { PreviewStep } from './PreviewStep';
import { ProgressSheet } from './ProgressSheet';
import { useImportFlow } from './useImportFlow';

export const ImportCsv = () => {
  const { step, progress, chooseFile, changeOptions, importDraft, cancelTask } = useImportFlow();
  return (
    <>
      {step.name === 'choose' && <ChooseStep failure={step.failure} onChooseFile={chooseFile} />}
      {step.name === 'preview' && (
        <PreviewStep
          draft={step.draft}
          onChangeOptions={(options) => changeOptions(step.draft, options)}
          onChooseFile={chooseFile}
          onImport={() => importDraft(step.draft)}
        />
      )}
      {step.name === 'done' && (
        <DoneStep kind={step.kind} result={step.result} onChooseFile={chooseFile} />
      )}
      {progress && <ProgressSheet progress={progress} onCancel={cancelTask} />}
    </>
  );
};
