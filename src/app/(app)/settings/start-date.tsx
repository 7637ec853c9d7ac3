export { StartDateScreen as default } from '@/components/settings/start-date-screen'
