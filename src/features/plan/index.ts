export { PlanCard } from './components/PlanCard';
