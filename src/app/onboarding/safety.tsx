export { SafetyStep as default } from '@/components/onboarding/safety-step'
