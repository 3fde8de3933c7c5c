import { runLimitedAction, runProAction, useIsPro } from './proGate';

interface ProGate {
  isPro: boolean;
  runProAction: typeof runProAction;
  runLimitedAction: typeof runLimitedAction;
}

export function useProGate(): ProGate {
  return { isPro: useIsPro(), runProAction, runLimitedAction };
}
