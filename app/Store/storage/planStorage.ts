export { readPlan } from './readPlan';
