export { RingScreen as default } from '@/components/health/ring-screen'
