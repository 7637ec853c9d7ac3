export { HealthStep as default } from '@/components/onboarding/health-step'
