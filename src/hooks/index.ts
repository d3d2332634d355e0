export { useAction } from './useAction';
export { useAppNavigation } from './useAppNavigation';
export { useAppDispatch, useAppSelector } from './useAppStore';
export { useQuery, type QueryState } from './useQuery';
export { useReducedMotion } from './useReducedMotion';
export { ServicesContext, useServices } from './useServices';
export { useTask } from './useTask';
export { useToday } from './useToday';
