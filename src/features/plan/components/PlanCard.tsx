export function PlanCard() {
  return null;
}
