export { SafetyScreen as default } from '@/components/about/safety-screen'
