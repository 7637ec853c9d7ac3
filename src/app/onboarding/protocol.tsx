export { ProtocolStep as default } from '@/components/onboarding/protocol-step'
