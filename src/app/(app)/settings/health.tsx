export { HealthAccessScreen as default } from '@/components/health/health-access-screen'
