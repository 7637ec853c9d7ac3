export { ProfileStep as default } from '@/components/onboarding/profile-step'
